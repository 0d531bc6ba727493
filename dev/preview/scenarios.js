import { generateRecords } from '../sampleData/generateRecords';
import {
  buildMachineShopRecords,
  MACHINE_SHOP_SETTINGS,
} from '../sampleData/machineShop';
import {
  buildRestaurantRecords,
  RESTAURANT_SETTINGS,
} from '../sampleData/restaurant';

/** A scenario without settings starts as a fresh install. */
export const SCENARIOS = [
  { id: 'first-run', label: 'First run', description: 'Fresh install' },
  {
    id: 'free',
    label: 'Free',
    description: 'Restaurant, 7 assets',
    settings: RESTAURANT_SETTINGS,
    buildRecords: buildRestaurantRecords,
  },
  {
    id: 'pro',
    label: 'Pro',
    description: 'Machine shop, 3 years',
    settings: { ...MACHINE_SHOP_SETTINGS, entitlement: 'pro' },
    buildRecords: buildMachineShopRecords,
  },
  {
    id: 'pro-empty',
    label: 'Pro, empty',
    description: 'No records yet',
    settings: { defaultState: 'TX', entitlement: 'pro' },
    buildRecords: () => ({}),
  },
  {
    id: 'lapsed',
    label: 'Lapsed',
    description: 'Over the free limits',
    settings: MACHINE_SHOP_SETTINGS,
    buildRecords: buildMachineShopRecords,
  },
  {
    id: 'large',
    label: 'Large',
    description: '5,000 assets',
    settings: { ...MACHINE_SHOP_SETTINGS, entitlement: 'lifetime' },
    buildRecords: today => generateRecords({ today, assetCount: 5000 }),
  },
];

export function getRequestedScenario() {
  const scenarioId = new URLSearchParams(window.location.search).get(
    'scenario',
  );
  return SCENARIOS.find(({ id }) => id === scenarioId) ?? SCENARIOS[0];
}
