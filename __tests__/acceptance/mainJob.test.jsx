import { screen } from '@testing-library/react-native';
import {
  ASSET_STATUS_LABELS,
  CATEGORY_LABELS,
  FLAG_TYPE_LABELS,
} from '../../src/domain/labels';
import SCHEDULE from '../cases/bakery_schedule.json';
import { getPageTexts, getParagraphTexts } from '../pdf/htmlText';
import {
  generateEvidencePdf,
  pickOption,
  saveNotice,
} from '../support/recordSteps';
import { renderApp } from '../support/renderApp';
import { chooseOption, fillFields, pressButton } from '../support/userSteps';

async function enterNotice(user, notice) {
  await pressButton(user, 'Add your assessment notice');
  await saveNotice(user, {
    'Assessed value': String(notice.assessedValueCents / 100),
    'Field office': notice.fieldOffice,
    'Appeal deadline': notice.appealDeadline,
  });
}

async function enterAssets(user, assets) {
  await pressButton(user, 'Add an asset to this notice');
  for (const asset of assets) {
    fillFields({
      Name: asset.name,
      'Year acquired': String(asset.acquisitionYear),
      'Original cost': String(asset.originalCostCents / 100),
    });
    await chooseOption(user, CATEGORY_LABELS[asset.category]);
    await chooseOption(user, ASSET_STATUS_LABELS[asset.status]);
    await pressButton(user, 'Save and add another');
    if (asset.status === 'misclassified') {
      await pressButton(user, 'Not now');
    }
  }
  await pressButton(user, 'Close');
}

async function enterFlags(user, flags) {
  for (const flag of flags) {
    await pressButton(user, 'Flag dispute');
    await chooseOption(user, FLAG_TYPE_LABELS[flag.type]);
    fillFields({ Description: flag.description });
    await pickOption(user, 'Asset, No asset', flag.assetName);
    await pressButton(user, 'Save flag');
  }
}

async function enterSchedule() {
  const app = await renderApp({ now: `${SCHEDULE.today}T10:00` });
  await enterNotice(app.user, SCHEDULE.notice);
  await enterAssets(app.user, SCHEDULE.assets);
  await enterFlags(app.user, SCHEDULE.flags);
  return app;
}

test("totals a bakery's typed-in schedule on the Dashboard", async () => {
  await enterSchedule();

  expect(screen.getByText('$181,321')).toBeOnTheScreen();
  expect(screen.getByLabelText('Misclassified, 2 assets')).toBeOnTheScreen();
  expect(screen.getByText('2 flagged')).toBeOnTheScreen();
});

test("prints a bakery's typed-in schedule in the evidence PDF", async () => {
  const app = await enterSchedule();

  const pdf = await generateEvidencePdf(app);

  const pdfText = getPageTexts(pdf).join(' ');
  expect(getParagraphTexts(pdf, 'assetName').sort()).toEqual(
    SCHEDULE.assets.map(asset => asset.name).sort(),
  );
  expect(pdfText.match(/work that is part of the building/g)).toHaveLength(2);
  expect(pdfText).toContain('$150,000.00');
  expect(pdfText).toContain('$181,321.00');
  expect(pdfText).toContain('Misclassified 2 $111,195.00');
  expect(pdfText).toContain('user-entered figures, not a valuation');
  expect(pdfText).toContain(
    'Not a valuation, a filing, or legal or tax advice',
  );
});
