// AssetTotal has one row per notice, category and status, so the Dashboard and
// the asset list show totals without reading every asset. Only the triggers
// write it. A row stays, with zeros, after its last asset is gone.

/** row is "new" or "old", and sign is 1 to add that Asset row or -1 to subtract it. */
function buildTotalUpdate(row, sign) {
  return `INSERT INTO AssetTotal VALUES (
      ${row}.noticeId, ${row}.category, ${row}.status,
      ${sign},
      ${sign} * (${row}.originalCostCents IS NULL),
      ${sign} * coalesce(${row}.originalCostCents, 0)
    ) ON CONFLICT DO UPDATE SET
      assetCount = assetCount + excluded.assetCount,
      missingCostCount = missingCostCount + excluded.missingCostCount,
      costCents = costCents + excluded.costCents;`;
}

export default [
  `CREATE TABLE AssetTotal (
    noticeId TEXT,
    category TEXT NOT NULL,
    status TEXT NOT NULL,
    assetCount INTEGER NOT NULL,
    missingCostCount INTEGER NOT NULL,
    costCents INTEGER NOT NULL
  ) STRICT`,
  // A unique index treats NULLs as distinct, so noticeId needs coalesce.
  `CREATE UNIQUE INDEX AssetTotalByGroup
    ON AssetTotal (coalesce(noticeId, ''), category, status)`,
  'CREATE INDEX AssetTotalByNotice ON AssetTotal (noticeId, status)',
  `INSERT INTO AssetTotal
    SELECT noticeId, category, status, count(*),
      count(*) - count(originalCostCents), coalesce(sum(originalCostCents), 0)
    FROM Asset GROUP BY noticeId, category, status`,

  `CREATE TRIGGER AssetTotalAfterInsert AFTER INSERT ON Asset
    BEGIN ${buildTotalUpdate('new', 1)} END`,
  `CREATE TRIGGER AssetTotalAfterDelete AFTER DELETE ON Asset
    BEGIN ${buildTotalUpdate('old', -1)} END`,
  `CREATE TRIGGER AssetTotalAfterUpdate
    AFTER UPDATE OF noticeId, category, status, originalCostCents ON Asset
    BEGIN ${buildTotalUpdate('old', -1)} ${buildTotalUpdate('new', 1)} END`,
];
