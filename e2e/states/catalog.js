import { expect } from '@playwright/test';
import { openPreview, test, waitForStableLayout } from '../support/preview';
import { ASSET_FORM_SEQUENCES } from './assetForm';
import { ASSET_LIST_SEQUENCES } from './assetList';
import { DASHBOARD_SEQUENCES } from './dashboard';
import { FLAG_SEQUENCES } from './flags';
import { INVENTORY_SEQUENCES } from './inventory';
import { LONGEST_TEXT_SEQUENCES } from './longestText';
import { NOTICE_SEQUENCES } from './notices';
import { PAYWALL_SEQUENCES } from './paywall';
import { PDF_SHEET_SEQUENCES } from './pdfSheets';
import { PHOTO_SEQUENCES } from './photos';
import { REFERENCE_SEQUENCES } from './reference';
import { SETTINGS_SEQUENCES } from './settings';
import { STARTUP_SEQUENCES } from './startup';

/**
 * Every screen, sheet and dialog in each of its states. A sequence loads one
 * preview scenario, and its visitStates(page, onState) calls
 * onState(name, expected, { isLong }) in each state that it reaches.
 * expected is a text or a locator that identifies the state, and isLong
 * requests scrolled screenshots too.
 */
export const STATE_SEQUENCES = [
  ...STARTUP_SEQUENCES,
  ...DASHBOARD_SEQUENCES,
  ...NOTICE_SEQUENCES,
  ...ASSET_LIST_SEQUENCES,
  ...ASSET_FORM_SEQUENCES,
  ...FLAG_SEQUENCES,
  ...PHOTO_SEQUENCES,
  ...INVENTORY_SEQUENCES,
  ...PDF_SHEET_SEQUENCES,
  ...PAYWALL_SEQUENCES,
  ...REFERENCE_SEQUENCES,
  ...SETTINGS_SEQUENCES,
  ...LONGEST_TEXT_SEQUENCES,
];

/** Calls inspectState({ name, isLong }) once each state of sequence is on the screen. */
export async function runSequence(page, sequence, inspectState) {
  await openPreview(page, sequence.scenario);
  await sequence.visitStates(page, (name, expected, options) =>
    test.step(name, async () => {
      const locator =
        typeof expected === 'string' ? page.getByText(expected) : expected;
      await expect(locator.filter({ visible: true }).first()).toBeVisible();
      await waitForStableLayout(page);
      await inspectState({ name, ...options });
    }),
  );
}
