// recordBuilders.js documents the columns of each table.

const DISPOSED = { status: 'disposed_ghost' };
const MISCLASSIFIED = { status: 'misclassified' };

// prettier-ignore
export const SHOP_ASSET_ROWS = [
  ['M-101', 'CNC vertical mill', 'machinery', 2016, 68000, 'Shop floor', { notes: 'The spindle rebuild quote is in the maintenance binder.' }],
  ['M-102', 'Bench lathe', 'machinery', 2011, 14800, 'Shop floor', { ...DISPOSED, disposalDate: '2025-03-14' }],
  ['M-103', 'Horizontal band saw', 'machinery', 2017, 5400, 'Shop floor'],
  ['M-104', 'Surface grinder', 'machinery', 2014, 12600, 'Shop floor'],
  ['M-105', 'Hydraulic press brake', 'machinery', 2019, 21900, 'Bay 2'],
  ['M-106', 'Drill press', 'machinery', 2012, 1850, 'Shop floor'],
  ['E-201', 'Air compressor', 'equipment', 2018, 6200, 'Shop floor'],
  ['E-202', 'TIG welder', 'equipment', 2021, 4350, 'Bay 2'],
  ['E-203', 'Plasma cutter', 'equipment', 2013, 2900, 'Bay 2', { ...DISPOSED, disposalDate: '2024-10-02' }],
  ['E-204', 'Propane forklift', 'equipment', 2015, 17500, 'Loading dock'],
  ['E-205', 'Granite surface plate', 'equipment', 2016, 1480, 'Inspection room'],
  ['E-206', 'Optical comparator', 'equipment', 2018, 5750, 'Inspection room'],
  ['E-207', 'Wide-format plotter', 'equipment', 2014, 2300, 'Front office', DISPOSED],
  ['X-301', 'Built-in paint booth', 'fixtures', 2020, 22500, 'Bay 2', MISCLASSIFIED],
  ['X-302', 'Rooftop exhaust system', 'fixtures', 2020, 7800, 'Bay 2', MISCLASSIFIED],
  ['X-303', 'Pallet racking', 'fixtures', 2017, 3120, 'Loading dock', { quantity: 8 }],
  ['F-401', 'Office desks', 'furniture', 2019, 3540, 'Front office', { quantity: 6 }],
  ['F-402', 'Steel workbenches', 'furniture', 2016, 2400, 'Shop floor', { quantity: 5 }],
  ['F-403', 'Tool cabinets', 'furniture', 2018, 2250, 'Shop floor', { quantity: 3 }],
  ['F-404', 'Conference table', 'furniture', 2019, null, 'Front office'],
  ['I-501', 'Aluminum bar stock', 'inventory', 2024, 1900, 'Loading dock'],
  ['E-208', 'CAD workstation', 'equipment', 2025, 2150, 'Front office'],
  ['E-209', 'Parts washer', 'equipment', 2026, 890, 'Shop floor'],
  ['I-502', 'Carbide end mills', 'inventory', 2026, 760, 'Shop floor', { quantity: 40 }],
];

// prettier-ignore
export const SHOP_FLAG_ROWS = [
  ['M-102', 'ghost_asset', 'Sold in March 2025. Bill of sale on file.'],
  ['X-301', 'real_vs_personal', 'Bolted and ducted. Also on the building account.'],
  ['M-101', 'under_depreciation', 'The spindle is worn and no longer holds tolerance.', 2100000],
  ['E-203', 'ghost_asset', 'Scrapped in October 2024 after the power supply failed.'],
  ['E-207', 'ghost_asset', 'Recycled when the office stopped printing drawings.'],
  ['X-302', 'real_vs_personal', 'Installed through the roof as part of the building.'],
  [null, 'over_assessment', 'The assessed value rose although the shop bought no machinery last year.'],
];

// prettier-ignore
export const SHOP_PHOTO_ROWS = [
  ['M-102', 'lathe', 'disposal', 'On a pallet for the buyer'],
  ['M-102', 'emptyBay', 'ghost', 'Where the lathe used to stand'],
  ['M-101', 'mill', 'depreciation', 'Rust and coolant stains on the enclosure'],
  ['E-201', 'compressor', 'depreciation', 'Corrosion along the tank'],
];

// prettier-ignore
export const WAREHOUSE_ASSET_ROWS = [
  ['W-01', 'Electric pallet stacker', 'equipment', 2021, 9800, 'Warehouse'],
  ['W-02', 'Cantilever racks', 'fixtures', 2021, 7400, 'Warehouse', { quantity: 4 }],
  ['W-03', 'Steel plate stock', 'inventory', 2026, 12650, 'Warehouse'],
  ['W-04', 'Floor scale', 'equipment', 2022, 1320, 'Warehouse'],
  ['W-05', 'Stretch wrapper', 'machinery', 2022, 6100, 'Warehouse'],
  ['W-06', 'Packing tables', 'furniture', 2021, 940, 'Warehouse', { quantity: 2 }],
];

// prettier-ignore
export const WAREHOUSE_FLAG_ROWS = [
  [null, 'duplicate_account', 'The propane forklift is listed here and on account P-0048213.'],
];
