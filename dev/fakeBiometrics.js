export function createFakeBiometrics() {
  let biometryType = 'FaceID';
  let isDeviceSecure = true;
  let result = 'success';

  return {
    getBiometryType: async () => biometryType,
    isDeviceSecure: async () => isDeviceSecure,

    async authenticateUser() {
      if (result === 'error' || !isDeviceSecure) {
        throw new Error('Biometric authentication is unavailable');
      }
      return result === 'success';
    },

    // Controls
    getResult: () => result,

    /** nextResult is 'success', 'cancel' or 'error'. */
    setResult(nextResult) {
      result = nextResult;
    },

    setBiometryType(nextBiometryType) {
      biometryType = nextBiometryType;
    },

    setDeviceSecure(isSecure) {
      isDeviceSecure = isSecure;
    },
  };
}
