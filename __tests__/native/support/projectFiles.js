import fs from 'fs';
import path from 'path';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/com/appealbinder/app`;
export const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;

/** Every path parameter in this module is relative to the project root. */
export function resolvePath(filePath) {
  return path.join(PROJECT_ROOT, filePath);
}

export function isMissing(filePath) {
  return !fs.existsSync(resolvePath(filePath));
}

export function readBytes(filePath) {
  return fs.readFileSync(resolvePath(filePath));
}

export function readText(filePath) {
  return readBytes(filePath).toString();
}

/** Returns the sorted paths of the files at any depth of directory. */
export function listFiles(directory, suffix) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .filter(filePath => filePath.endsWith(suffix))
    .map(filePath => `${directory}/${filePath}`)
    .sort();
}

export function listSwiftFiles() {
  return ['AppealBinder', 'AppealBinderWidget', 'Shared'].flatMap(directory =>
    listFiles(`ios/${directory}`, '.swift'),
  );
}

/** Returns the first capture group of each match of pattern in the file. */
export function listMatches(filePath, pattern) {
  return [...readText(filePath).matchAll(pattern)].map(match => match[1]);
}
