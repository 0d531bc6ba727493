import { insertRow, updateRow } from './statements';

const NOTICE_TABLE = {
  name: 'Notice',
  columns: [
    'id',
    'taxYear',
    'assessedValueCents',
    'marketValueCents',
    'fieldOffice',
    'accountNumber',
    'noticeDate',
    'appealDeadline',
    'hearingDate',
    'evidenceDueDate',
    'stateCode',
    'status',
    'notes',
    'createdAt',
    'updatedAt',
  ],
};

const NEWEST_FIRST = 'ORDER BY taxYear DESC, createdAt DESC, rowid DESC';

export function insertNotice(database, notice) {
  insertRow(database, NOTICE_TABLE, notice);
}

export function updateNotice(database, noticeId, changes) {
  updateRow(database, NOTICE_TABLE, noticeId, changes);
}

/** Foreign keys unlink the notice's assets and delete its flags and reminders. */
export function deleteNoticeRow(database, noticeId) {
  database.execute('DELETE FROM Notice WHERE id = ?', [noticeId]);
}

export function getNotice(database, noticeId) {
  return database.execute('SELECT * FROM Notice WHERE id = ?', [noticeId])[0];
}

export function listNotices(database) {
  return database.execute(`SELECT * FROM Notice ${NEWEST_FIRST}`);
}

/** Returns only the columns that name and order a notice, for filters and pickers. */
export function listNoticeSummaries(database) {
  return database.execute(
    `SELECT id, taxYear, fieldOffice, accountNumber, status, appealDeadline, createdAt
     FROM Notice ${NEWEST_FIRST}`,
  );
}

export function listUnclosedNotices(database) {
  return database.execute(
    `SELECT * FROM Notice WHERE status <> 'closed' ${NEWEST_FIRST}`,
  );
}

export function listNoticesWithCounts(database) {
  return database.execute(
    `SELECT *,
       (SELECT count(*) FROM Asset WHERE noticeId = Notice.id) AS assetCount,
       (SELECT count(*) FROM DisputeFlag WHERE noticeId = Notice.id) AS flagCount
     FROM Notice ${NEWEST_FIRST}`,
  );
}

export function countNotices(database) {
  return database.execute('SELECT count(*) AS count FROM Notice')[0].count;
}
