export default [
  'ALTER TABLE Asset ADD COLUMN quantity INTEGER CHECK (quantity >= 1)',
  `ALTER TABLE Asset ADD COLUMN disposalDate TEXT
    CHECK (disposalDate IS date(disposalDate))`,
  'ALTER TABLE Asset ADD COLUMN verifiedAt TEXT',
  `ALTER TABLE Notice ADD COLUMN marketValueCents INTEGER
    CHECK (marketValueCents BETWEEN 0 AND 999999999999)`,
  `ALTER TABLE Notice ADD COLUMN hearingDate TEXT
    CHECK (hearingDate IS date(hearingDate))`,
  `ALTER TABLE Notice ADD COLUMN evidenceDueDate TEXT
    CHECK (evidenceDueDate IS date(evidenceDueDate))`,
];
