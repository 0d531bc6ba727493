import { screen } from '@testing-library/react-native';
import { getStateReference } from '../../../src/domain/stateReferences';
import { splitParagraphs } from '../../../src/domain/text';
import { createTestServices } from '../../support/createTestServices';
import { buildNotice } from '../../support/records';
import { listTexts, openNotice, pickState } from '../../support/recordSteps';
import { launchApp, renderApp } from '../../support/renderApp';
import { fillFields, openTab, pressButton } from '../../support/userSteps';

const SECTION_TITLE_PATTERN =
  /^(Appeal procedure|Typical window|Appeals-board basics|Verify locally)$|^Generally not taxed/;

function getFirstParagraph(stateCode, fieldName) {
  return splitParagraphs(getStateReference(stateCode)[fieldName])[0];
}

async function renderReference(defaultState) {
  const app = await renderApp({ settings: { defaultState } });
  await openTab(app.user, 'Reference');
  return app;
}

test("shows a free user the default state's text with no network", async () => {
  const services = await createTestServices({ entitlement: 'free' });
  // Billing is the only service that uses the network.
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockRejectedValue(new Error('Network request failed'));
  const { user } = await launchApp(services);

  await openTab(user, 'Reference');

  const { procedureText, windowText, boardText } = getStateReference('TX');
  [procedureText, windowText, boardText]
    .flatMap(splitParagraphs)
    .forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('orders the sections from the procedure to the verify-locally note', async () => {
  await renderReference('TX');

  expect(listTexts(SECTION_TITLE_PATTERN)).toEqual([
    'Appeal procedure',
    'Typical window',
    'Appeals-board basics',
    'Verify locally',
  ]);
});

test('names the agency, the citations and the revised date', async () => {
  const { agency, statutes } = getStateReference('TX');

  await renderReference('TX');

  expect(listTexts(/More help/)[0]).toContain(agency);
  expect(screen.getByText(statutes[0])).toBeOnTheScreen();
  expect(screen.getByText(/^Revised \w+ \d+, \d{4}/)).toBeOnTheScreen();
});

test('says first that a state does not tax this property', async () => {
  await renderReference('NY');

  expect(listTexts(SECTION_TITLE_PATTERN)[0]).toBe(
    'Generally not taxed in New York',
  );
});

test('shows the state that the user picks', async () => {
  const { user } = await renderReference('TX');

  await pickState(user, 'Wyoming');

  const expectedText = getFirstParagraph('WY', 'procedureText');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps the state when the picker is closed', async () => {
  const { user } = await renderReference('TX');
  await pressButton(user, 'State, Texas');

  await pressButton(user, 'Close');

  expect(screen.getByLabelText('State, Texas')).toBeOnTheScreen();
});

test("opens the entry of a notice's own state from the notice", async () => {
  const notices = [buildNotice({ stateCode: 'GA' })];
  const { user } = await renderApp({ notices });
  await openNotice(user);

  await pressButton(user, 'Georgia appeal basics');

  const expectedText = getFirstParagraph('GA', 'procedureText');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the deadline hint of the notice form', () => {
  async function renderNoticeForm(stateName) {
    const { user } = await renderApp();
    await pressButton(user, 'Add your assessment notice');
    await pickState(user, stateName);
  }

  test("shows the chosen state's typical window", async () => {
    await renderNoticeForm('Georgia');

    const expectedText = getFirstParagraph('GA', 'windowText');
    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  test('does not compute a deadline from the notice date', async () => {
    await renderNoticeForm('Georgia');

    fillFields({ 'Notice date': '2027-04-02' });

    expect(screen.getByLabelText('Appeal deadline')).toHaveDisplayValue('');
  });

  test.each(['New York', 'New Jersey'])(
    'is absent for %s, whose window is for real estate',
    async stateName => {
      await renderNoticeForm(stateName);

      expect(screen.queryByText(/Typical window/)).not.toBeOnTheScreen();
    },
  );
});
