/** Returns the stand-ins' state that the control panel edits and a reload keeps. */
export async function readDeviceState(services) {
  const { billing, biometrics, clock, imagePicker, notifications } = services;
  return {
    billingMode: billing.getMode(),
    purchasedStatus: billing.getPurchasedStatus(),
    biometricResult: biometrics.getResult(),
    biometryType: await biometrics.getBiometryType(),
    isDeviceSecure: await biometrics.isDeviceSecure(),
    clockOffsetMs: clock.getOffsetMs(),
    imagePickerStatus: imagePicker.getStatus(),
    notificationPermission: await notifications.getPermission(),
  };
}

export function applyDeviceState(services, state) {
  const { billing, biometrics, clock, imagePicker, notifications } = services;
  const { entitlement, expiresAt } = state.purchasedStatus;
  billing.setMode(state.billingMode);
  billing.setEntitlement(entitlement, expiresAt);
  biometrics.setResult(state.biometricResult);
  biometrics.setBiometryType(state.biometryType);
  biometrics.setDeviceSecure(state.isDeviceSecure);
  clock.advanceTime(state.clockOffsetMs - clock.getOffsetMs());
  imagePicker.setStatus(state.imagePickerStatus);
  notifications.setPermission(state.notificationPermission);
}
