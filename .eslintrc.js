const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    'react-native-biometrics',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-nitro-sqlite',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Import device libraries only in src/services.',
};
const MOMENT = {
  group: ['moment'],
  message: 'Import moment only in src/domain.',
};
const REACT = {
  group: ['react', 'react-native'],
  message: 'src/domain has no React and no I/O.',
};

const USER_INTERFACE = ['screens', 'navigation', 'components', 'hooks'];

function forbidImports(directory, forbiddenDirectories) {
  return {
    target: `./src/${directory}`,
    from: forbiddenDirectories.map(name => `./src/${name}`),
  };
}

function restrictLibraries(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  ignorePatterns: ['/out/', '/coverage/', '!.*.js'],
  settings: {
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs', '.ts'] } },
  },
  rules: {
    curly: 'error',
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'import/default': 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-unresolved': [
      'error',
      { ignore: ['^vite$', 'icons/static$', '\\?url$'] },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: ['./src', './App.jsx', './index.js'], from: './dev' },
          forbidImports('domain', [
            ...USER_INTERFACE,
            'actions',
            'database',
            'pdf',
            'services',
          ]),
          forbidImports('database', [
            ...USER_INTERFACE,
            'actions',
            'pdf',
            'services',
          ]),
          forbidImports('pdf', [
            ...USER_INTERFACE,
            'actions',
            'database',
            'services',
          ]),
          forbidImports('services', [...USER_INTERFACE, 'actions', 'database']),
          forbidImports('actions', [...USER_INTERFACE, 'services']),
          forbidImports('hooks', ['navigation', 'screens', 'services']),
          forbidImports('components', ['navigation', 'screens', 'services']),
          forbidImports('screens', ['services']),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'App.jsx'],
      rules: {
        ...restrictLibraries(DEVICE_LIBRARIES, MOMENT),
        // A release build must not log the user's text.
        'no-console': 'error',
        // Node has these globals, but Hermes lacks all or part of them.
        'no-restricted-globals': ['error', 'Intl', 'crypto'],
      },
    },
    {
      files: ['src/**', 'App.jsx'],
      excludedFiles: ['src/constants/palette.js', 'src/pdf/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]',
            message: 'Use a token from src/constants/palette.js.',
          },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: restrictLibraries(DEVICE_LIBRARIES, REACT),
    },
    { files: ['src/services/**'], rules: restrictLibraries(MOMENT) },
    {
      files: ['__tests__/**'],
      env: { jest: true, node: true },
      globals: { setTimeZone: 'readonly' },
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**', 'scripts/**', '*.mjs'],
      env: { browser: true, node: true },
    },
  ],
};
