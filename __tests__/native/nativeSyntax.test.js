import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import {
  KOTLIN_DIRECTORY,
  listFiles,
  listSwiftFiles,
  readText,
} from './support/projectFiles';

registerDynamicLanguage({ kotlin, swift });

const SOURCE_FILES = [
  ...listSwiftFiles().map(filePath => [filePath, 'swift']),
  ...listFiles(KOTLIN_DIRECTORY, '.kt').map(filePath => [filePath, 'kotlin']),
];

/** The parser reports a missing token as an empty leaf, not as an ERROR node. */
function listErrorNodes(node) {
  const isError =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

function listErrorLineNumbers(language, source) {
  return listErrorNodes(parse(language, source).root()).map(
    node => node.range().start.line + 1,
  );
}

test.each(SOURCE_FILES)('%s has valid syntax', (filePath, language) => {
  expect(listErrorLineNumbers(language, readText(filePath))).toEqual([]);
});

test.each([
  ['swift', 'struct Entry {\n  let date: String\n'],
  ['kotlin', 'class Entry {\n  val date = ""\n'],
])('the %s check detects a missing brace', (language, source) => {
  expect(listErrorLineNumbers(language, source)).not.toEqual([]);
});

test('no native source writes to the system log', () => {
  const loggingFiles = SOURCE_FILES.filter(([filePath]) =>
    /\b(Log\.\w+|Logger|NSLog|os_log|print|println)\(/.test(readText(filePath)),
  );

  expect(loggingFiles).toEqual([]);
});
