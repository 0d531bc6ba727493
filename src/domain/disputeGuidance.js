/** Keyed by flag type. The flag sheet and the checklist PDF share this text. */
export const DISPUTE_GUIDANCE = {
  over_assessment: {
    summary: 'You believe the value is too high',
    explanation:
      'You believe the value on the notice is too high for the property you had on the assessment date.',
    evidenceItems: [
      "The assessor's record or worksheet for your account",
      'Purchase invoices or bills of sale',
      'Sale prices of similar used items',
      'An appraisal or written estimate, if you have one',
    ],
  },
  under_depreciation: {
    summary: 'Age or wear is not reflected',
    explanation:
      "You believe the value does not allow enough for an item's age, wear or outdated design.",
    evidenceItems: [
      'Your asset list, with year acquired and original cost',
      'The depreciation table the assessor used, which can differ from your income tax schedule',
      "Dated photos of the item's condition",
      'Repair estimates or records',
    ],
  },
  real_vs_personal: {
    summary: 'Listed as the wrong kind of property',
    explanation:
      'You believe something listed as business property belongs with the building or land, or the other way around.',
    evidenceItems: [
      "The assessor's record for the building",
      'The part of your lease that says who owns improvements',
      'Contractor invoices describing the work',
      'Photos showing how the item is attached',
    ],
  },
  duplicate_account: {
    summary: 'Same property is listed twice',
    explanation:
      'You believe the same property is listed on more than one account.',
    evidenceItems: [
      'The notice or bill for each account',
      "The assessor's item list for each account",
      'The returns you filed for that year',
      'Any lease or sale papers showing who else may have reported the item',
    ],
  },
  ghost_asset: {
    summary: 'Gone, but still on the rolls',
    explanation:
      "An item is still on the assessor's list, but you no longer had it on the assessment date.",
    evidenceItems: [
      "The assessor's list or your earlier return showing the item",
      'Your record of when and how it left',
      'A bill of sale, or a scrap, donation or return receipt',
      'Dated photos of the removal or the replacement',
    ],
  },
};
