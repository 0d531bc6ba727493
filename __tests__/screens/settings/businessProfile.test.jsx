import { screen } from '@testing-library/react-native';
import { openSettingsRow } from '../../support/deviceSteps';
import { renderApp } from '../../support/renderApp';
import { rejectNextCall } from '../../support/serviceFaults';
import { fillFields, pressButton } from '../../support/userSteps';

async function fillProfile(textsByLabel) {
  const { user, services } = await renderApp({
    entitlement: 'free',
    settings: { businessName: 'Corner Bakery' },
  });
  await openSettingsRow(user, 'Business details');
  fillFields(textsByLabel);
  return { user, settingsStorage: services.settingsStorage };
}

test('stores the trimmed name, address and phone', async () => {
  const { user, settingsStorage } = await fillProfile({
    'Business name': ' Eastside Machine Shop ',
    Address: '12 Mill Road',
    Phone: '512-555-0100',
  });

  await pressButton(user, 'Save details');

  expect(await settingsStorage.readSettings()).toMatchObject({
    businessName: 'Eastside Machine Shop',
    businessAddress: '12 Mill Road',
    businessPhone: '512-555-0100',
  });
});

test('lets the user clear the name', async () => {
  const { user } = await fillProfile({ 'Business name': '' });

  await pressButton(user, 'Save details');

  expect(screen.getByText('Shown on your PDFs')).toBeOnTheScreen();
});

test('names the limit when a field is too long', async () => {
  const { user } = await fillProfile({ Address: 'a'.repeat(121) });

  await pressButton(user, 'Save details');

  expect(screen.getByText(/120 characters/)).toBeOnTheScreen();
});

test('keeps the input with an error when the write fails', async () => {
  const { user, settingsStorage } = await fillProfile({
    Address: '12 Mill Road',
  });
  rejectNextCall(settingsStorage, 'writeSettings');

  await pressButton(user, 'Save details');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Mill Road');
});

test('asks before discarding a change', async () => {
  const { user } = await fillProfile({ Phone: '512-555-0100' });

  await pressButton(user, 'Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
