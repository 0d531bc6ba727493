import { openSettingsRow } from '../../support/deviceSteps';
import { renderApp } from '../../support/renderApp';

/** Opens the paywall from Settings as a free user, with the store in billingMode. */
export async function renderPaywall(billingMode = 'succeed') {
  const { user, services } = await renderApp({ entitlement: 'free' });
  services.billing.setMode(billingMode);
  await openSettingsRow(user, 'Free plan');
  return { user, billing: services.billing };
}
