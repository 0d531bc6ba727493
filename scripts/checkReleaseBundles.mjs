// Builds the iOS and Android release bundles and compiles them to Hermes
// bytecode. Fails if a bundle contains development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

const OUTPUT_DIRECTORY = 'out/bundles';
const DEVELOPMENT_DIRECTORIES = [
  'dev',
  'node_modules/react-native-web',
  'node_modules/sql.js',
];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    // Metro's cache key ignores babel.config.js.
    '--reset-cache',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function assertNoDevelopmentSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // The prefix comparison below would match nothing if the paths were relative.
  if (!sources.includes(resolve('index.js'))) {
    throw new Error(`${bundlePath}.map does not list ${resolve('index.js')}`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      source.startsWith(resolve(directory) + sep),
    ),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code:\n${developmentSources.join('\n')}`,
    );
  }
}

function compileBundle(bundlePath, bytecodePath) {
  runCommand(
    join(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_BY_HOST[process.platform],
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
}

function formatFileSize(path) {
  return `${statSync(path).size.toLocaleString('en-US')} bytes`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  assertNoDevelopmentSources(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  console.log(
    `${platform}: JavaScript ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}`,
  );
}
