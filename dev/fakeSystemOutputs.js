// Stand-ins that only record what the app sends to the system.

export function createFakeShareSheet() {
  const sharedPaths = [];

  return {
    async sharePdf(path) {
      sharedPaths.push(path);
    },

    // Controls
    listSharedPaths: () => [...sharedPaths],
  };
}

export function createFakeWidgets() {
  let timelineJson = 'null';

  return {
    async writeTimeline(timeline) {
      timelineJson = JSON.stringify(timeline);
    },

    // Controls
    getTimeline: () => JSON.parse(timelineJson),
  };
}

export function createFakePrivacyScreen() {
  let isEnabled = false;

  return {
    async setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },

    // Controls
    isEnabled: () => isEnabled,
  };
}

export function createFakeSystemSettings() {
  let openCount = 0;

  return {
    async openSettings() {
      openCount += 1;
    },

    // Controls
    getOpenCount: () => openCount,
  };
}
