import path from 'node:path';
import { runSequence, STATE_SEQUENCES } from './states/catalog';
import { test } from './support/preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../out/screenshots');
const MAX_VIEW_COUNT = 5;
const MIN_SCROLL_DISTANCE = 24;

/** Runs in the browser. Returns the vertical scroll view of the topmost screen or sheet. */
function findScrollView() {
  return [...document.querySelectorAll('div')].findLast(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden=true]'),
  );
}

/** Returns the offset of each view from the top. The last one is always the end of the content. */
function listScrollOffsets({ scrollHeight, clientHeight }) {
  const maxOffset = scrollHeight - clientHeight;
  const step = clientHeight * 0.9;
  const offsets = [];
  for (let top = 0; top < maxOffset - MIN_SCROLL_DISTANCE; top += step) {
    offsets.push(top);
  }
  return offsets.length === 0
    ? [0]
    : [...offsets.slice(0, MAX_VIEW_COUNT - 1), maxOffset];
}

function saveScreenshot(page, name) {
  const { project } = test.info();
  return page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
  });
}

async function saveScrolledScreenshots(page, name) {
  const scrollView = await page.evaluateHandle(findScrollView);
  const offsets = listScrollOffsets(
    await scrollView.evaluate(({ scrollHeight, clientHeight }) => ({
      scrollHeight,
      clientHeight,
    })),
  );
  for (const [index, offset] of offsets.entries()) {
    await scrollView.evaluate((element, top) => {
      element.scrollTop = top;
    }, offset);
    await saveScreenshot(
      page,
      index === 0 ? name : `${name}.scrolled-${index}`,
    );
  }
}

for (const sequence of STATE_SEQUENCES) {
  test(sequence.title, ({ page }) =>
    runSequence(page, sequence, ({ name, isLong }) =>
      isLong ? saveScrolledScreenshots(page, name) : saveScreenshot(page, name),
    ),
  );
}
