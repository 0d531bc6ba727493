export default [
  `CREATE TABLE Notice (
    id TEXT PRIMARY KEY,
    taxYear INTEGER NOT NULL CHECK (taxYear >= 1990),
    assessedValueCents INTEGER NOT NULL
      CHECK (assessedValueCents BETWEEN 0 AND 999999999999),
    fieldOffice TEXT NOT NULL CHECK (fieldOffice <> ''),
    accountNumber TEXT,
    noticeDate TEXT CHECK (noticeDate IS date(noticeDate)),
    appealDeadline TEXT NOT NULL CHECK (appealDeadline IS date(appealDeadline)),
    stateCode TEXT NOT NULL CHECK (length(stateCode) = 2),
    status TEXT NOT NULL DEFAULT 'open'
      CHECK (status IN ('open', 'filed', 'closed')),
    notes TEXT NOT NULL DEFAULT '',
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK (appealDeadline >= noticeDate)
  ) STRICT`,
  'CREATE INDEX NoticeByYear ON Notice (taxYear, createdAt)',

  `CREATE TABLE Asset (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    category TEXT NOT NULL CHECK (
      category IN ('equipment', 'furniture', 'machinery', 'inventory', 'fixtures')
    ),
    status TEXT NOT NULL
      CHECK (status IN ('in_use', 'disposed_ghost', 'misclassified')),
    acquisitionYear INTEGER CHECK (acquisitionYear >= 1900),
    originalCostCents INTEGER
      CHECK (originalCostCents BETWEEN 0 AND 999999999999),
    location TEXT,
    tag TEXT,
    noticeId TEXT REFERENCES Notice (id) ON DELETE SET NULL,
    searchText TEXT NOT NULL,
    notes TEXT NOT NULL DEFAULT '',
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  // The trailing originalCostCents lets cost totals read only the index.
  'CREATE INDEX AssetByName ON Asset (searchText, originalCostCents)',
  'CREATE INDEX AssetByNoticeAndName ON Asset (noticeId, searchText, originalCostCents)',
  'CREATE INDEX AssetByNoticeAndLocation ON Asset (noticeId, location COLLATE NOCASE, searchText)',
  // Ordered by rowid within a notice, so a scan reads the table sequentially.
  'CREATE INDEX AssetByNotice ON Asset (noticeId)',
  'CREATE INDEX AssetByCost ON Asset (originalCostCents)',
  'CREATE INDEX AssetByYear ON Asset (acquisitionYear)',
  'CREATE INDEX AssetByLocation ON Asset (location COLLATE NOCASE)',

  `CREATE TABLE DisputeFlag (
    id TEXT PRIMARY KEY,
    noticeId TEXT REFERENCES Notice (id) ON DELETE CASCADE,
    assetId TEXT REFERENCES Asset (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN (
      'over_assessment', 'under_depreciation', 'real_vs_personal',
      'duplicate_account', 'ghost_asset'
    )),
    description TEXT NOT NULL,
    userFigureCents INTEGER CHECK (userFigureCents BETWEEN 0 AND 999999999999),
    createdAt TEXT NOT NULL,
    CHECK (noticeId IS NOT NULL OR assetId IS NOT NULL)
  ) STRICT`,
  'CREATE INDEX DisputeFlagByNotice ON DisputeFlag (noticeId, type)',
  'CREATE INDEX DisputeFlagByAsset ON DisputeFlag (assetId)',

  `CREATE TABLE Photo (
    id TEXT PRIMARY KEY,
    assetId TEXT NOT NULL REFERENCES Asset (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL UNIQUE,
    caption TEXT,
    purpose TEXT NOT NULL CHECK (purpose IN ('depreciation', 'disposal', 'ghost')),
    takenAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX PhotoByAsset ON Photo (assetId)',

  `CREATE TABLE Reminder (
    id TEXT PRIMARY KEY,
    noticeId TEXT REFERENCES Notice (id) ON DELETE CASCADE,
    kind TEXT NOT NULL
      CHECK (kind IN ('d30', 'd14', 'd7', 'd1_free', 'due', 'annual')),
    fireAt TEXT,
    enabled INTEGER NOT NULL DEFAULT 1 CHECK (enabled IN (0, 1)),
    systemId TEXT NOT NULL,
    UNIQUE (noticeId, kind)
  ) STRICT`,

  'CREATE TABLE PendingFileDeletion (filePath TEXT PRIMARY KEY) STRICT',
];
