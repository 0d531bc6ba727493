export function createFakeSettingsStorage() {
  let settingsJson = 'null';

  return {
    readSettings: async () => JSON.parse(settingsJson),

    async writeSettings(settings) {
      settingsJson = JSON.stringify(settings);
    },
  };
}
