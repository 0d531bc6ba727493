import { parseSync, traverse } from '@babel/core';
import { listFiles, readText } from '../native/support/projectFiles';

/** Returns the Babel path of each syntax node of nodeType in src/. */
export function listSourceNodePaths(nodeType) {
  const filePaths = [...listFiles('src', '.js'), ...listFiles('src', '.jsx')];
  const nodePaths = [];
  for (const filePath of filePaths) {
    const syntaxTree = parseSync(readText(filePath), {
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
    });
    traverse(syntaxTree, {
      [nodeType](nodePath) {
        nodePaths.push(nodePath);
      },
    });
  }
  return nodePaths;
}
