import { createTestServices } from './createTestServices';
import { buildAsset, buildNotice, buildPhoto } from './records';
import { openAsset, saveNotice } from './recordSteps';
import { launchApp, renderApp } from './renderApp';
import { backgroundApp, openTab, pressButton } from './userSteps';

export const TWO_MINUTES_MS = 120000;

/** The ids are photo-1, photo-2, ..., all on asset-1. */
export function buildPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({ id: `photo-${index + 1}`, caption: `Caption ${index + 1}` }),
  );
}

/** Call on the Dashboard. */
export function openActiveNotice(user) {
  return pressButton(user, /2027 notice/);
}

export async function openSettingsRow(user, name) {
  await openTab(user, 'Settings');
  await pressButton(user, name);
}

/** Call on a notice detail. */
export async function editNoticeFields(user, textsByLabel) {
  await pressButton(user, 'Edit notice');
  await saveNotice(user, textsByLabel);
}

/** Stops at the step that describes the photo. */
export async function takePhoto(user) {
  await pressButton(user, 'Add photo');
  await pressButton(user, 'Take photo');
}

export async function attachPhoto(user) {
  await takePhoto(user);
  await pressButton(user, 'Save photo');
}

/** Call on the paywall. */
export async function startTrialAndContinue(user) {
  await pressButton(user, 'Start 7-day free trial');
  await pressButton(user, 'Continue');
}

/** The app learns of the lapse on its return to the foreground. */
export function lapseSubscription(services) {
  services.billing.setMode('lapse');
  return backgroundApp(services, 0);
}

export async function renderAssetDetail(options) {
  const app = await renderApp({ assets: [buildAsset()], ...options });
  await openAsset(app.user);
  return app;
}

export async function renderNoticeDetail(options) {
  const app = await renderApp({ notices: [buildNotice()], ...options });
  await openActiveNotice(app.user);
  return app;
}

/** The user cancels each prompt until the test sets another biometric result. */
export async function createLockedServices(options) {
  const services = await createTestServices({
    notices: [buildNotice()],
    settings: { lockEnabled: true },
    ...options,
  });
  services.biometrics.setResult('cancel');
  return services;
}

/** Launches with the lock on and passes the first prompt. The user cancels later prompts. */
export async function renderUnlockedApp(options) {
  const services = await createLockedServices(options);
  services.biometrics.setResult('success');
  const app = await launchApp(services);
  services.biometrics.setResult('cancel');
  return app;
}

export function unlockWithRetry({ services, user }) {
  services.biometrics.setResult('success');
  return pressButton(user, 'Retry');
}
