import { IN_ID_LIST } from './statements';

export function queueFileDeletions(database, filePaths) {
  database.execute(
    'INSERT OR IGNORE INTO PendingFileDeletion SELECT value FROM json_each(?)',
    [JSON.stringify(filePaths)],
  );
}

export function clearPendingFileDeletions(database, filePaths) {
  database.execute(
    `DELETE FROM PendingFileDeletion WHERE filePath ${IN_ID_LIST}`,
    [JSON.stringify(filePaths)],
  );
}

export function listPendingFileDeletions(database) {
  return database
    .execute('SELECT filePath FROM PendingFileDeletion')
    .map(row => row.filePath);
}

/** Returns those of filePaths that are pending deletion. */
export function filterPendingFileDeletions(database, filePaths) {
  const pendingPaths = new Set(listPendingFileDeletions(database));
  return filePaths.filter(filePath => pendingPaths.has(filePath));
}
