import { screen } from '@testing-library/react-native';
import { startTrialAndContinue } from '../../support/deviceSteps';
import { buildAssets, buildNotice } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userSteps';

const NOTICE = /2027 notice/;
const ASSET = /Asset 0001/;

const GATED_FEATURES = [
  {
    heading: 'Add asset',
    reason: 'You have used all 10 free assets.',
    buttonSequences: [
      ['Assets', 'Add asset'],
      ['Add an asset to this notice'],
      [NOTICE, 'Add asset'],
      [NOTICE, 'Inventory check', 'Add asset'],
      ['Assets', ASSET, 'Duplicate'],
    ],
  },
  {
    heading: 'Add notice',
    reason: 'The free plan holds one notice.',
    buttonSequences: [['Notices', 'Add notice']],
  },
  {
    heading: 'Add a photo',
    reason: 'Adding photos is part of Pro.',
    buttonSequences: [
      ['Assets', ASSET, 'Edit asset', 'Add photo'],
      ['Assets', ASSET, 'Add photo'],
    ],
  },
  {
    heading: 'Evidence PDF',
    reason: 'The evidence PDF is part of Pro.',
    buttonSequences: [['Evidence PDF'], [NOTICE, 'Generate evidence PDF']],
  },
  {
    heading: 'Checklist PDF',
    reason: 'The checklist PDF is part of Pro.',
    buttonSequences: [[NOTICE, 'Checklist PDF']],
  },
  {
    heading: 'Start next year',
    reason: 'Starting the next tax year is part of Pro.',
    buttonSequences: [[NOTICE, 'Start next year']],
  },
];

async function pressButtonsAtFreeLimits(buttonNames) {
  const { user } = await renderApp({
    entitlement: 'free',
    notices: [buildNotice()],
    assets: buildAssets(10),
  });
  for (const name of buttonNames) {
    await pressButton(user, name);
  }
  return user;
}

describe.each(GATED_FEATURES)(
  '$heading',
  ({ heading, reason, buttonSequences }) => {
    test.each(buttonSequences.map(names => [names.join(' > '), names]))(
      'opens the paywall with its reason from %s',
      async (_, buttonNames) => {
        await pressButtonsAtFreeLimits(buttonNames);

        expect(screen.getByText(reason)).toBeOnTheScreen();
      },
    );

    test('continues after a purchase', async () => {
      const user = await pressButtonsAtFreeLimits(buttonSequences[0]);

      await startTrialAndContinue(user);

      expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    });
  },
);

test('returns to the previous screen when the paywall is closed', async () => {
  const user = await pressButtonsAtFreeLimits(['Assets', 'Add asset']);

  await pressButton(user, 'Close');

  expect(screen.getByText('10 of 10 free assets')).toBeOnTheScreen();
});

test('allows a new asset again after one of 10 is deleted', async () => {
  const user = await pressButtonsAtFreeLimits([
    'Assets',
    ASSET,
    'Delete asset',
    'Delete',
  ]);

  await pressButton(user, 'Add asset');

  expect(screen.getByRole('heading', { name: 'Add asset' })).toBeOnTheScreen();
});
