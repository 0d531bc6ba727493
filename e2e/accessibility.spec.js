import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { runSequence, STATE_SEQUENCES } from './states/catalog';
import { test } from './support/preview';

const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 44;
// A switch is left out because the text of its row toggles it too.
const TARGET_SELECTOR =
  ':is([role=button], [role=radio], [role=checkbox], [role=tab], input, textarea):not([role=switch], [aria-hidden=true] *):visible';

async function listAxeFindings(page) {
  // Injecting axe is slow, so a page that has it gets an empty statement instead.
  const hasAxe = await page.evaluate(() => 'axe' in window);
  const axeSource = hasAxe ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // Skips the extra page that only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

async function listSmallTargets(page) {
  const targets = await page.locator(TARGET_SELECTOR).evaluateAll(elements =>
    elements.map(element => ({
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return targets.filter(
    ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE,
  );
}

// The page fixture also fails each test on a logged error or an external request.
for (const sequence of STATE_SEQUENCES) {
  test(`is accessible in each state: ${sequence.title}`, ({ page }) =>
    runSequence(page, sequence, async ({ name }) => {
      expect.soft(await listAxeFindings(page), `axe in ${name}`).toEqual([]);
      expect
        .soft(await listSmallTargets(page), `targets in ${name}`)
        .toEqual([]);
    }));
}
