// Role queries skip covered screens, which stay mounted but are aria-hidden.

const TOAST_TIMEOUT_MS = 5000;

/** Presses each button in turn. A name is an exact string or a RegExp. */
export async function pressButtons(page, ...names) {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function toggleSwitch(page, name) {
  return page.getByRole('switch', { name }).click();
}

export function fillSearch(page, query) {
  return page.getByRole('searchbox').fill(query);
}

/** Replaces the text of each labeled field. A date is YYYY-MM-DD. */
export async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(String(value));
  }
}

/** cardText is any text that only this notice's card has. */
export async function openNotice(page, cardText) {
  await openTab(page, 'Notices');
  await page.getByRole('button', { name: cardText }).click();
}

export async function openAsset(page, name) {
  await openTab(page, 'Assets');
  await fillSearch(page, name);
  await page.getByRole('button', { name }).click();
}

export function dismissToast(page) {
  return page.clock.fastForward(TOAST_TIMEOUT_MS);
}
