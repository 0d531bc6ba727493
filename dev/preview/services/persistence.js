import { applyDeviceState, readDeviceState } from './deviceState';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/i;
const WRITE_METHOD_NAMES = {
  billing: ['purchase', 'setMode', 'setEntitlement'],
  biometrics: ['setResult', 'setBiometryType', 'setDeviceSecure'],
  clock: ['setNow', 'advanceTime'],
  database: ['deleteDatabase'],
  fileSystem: ['copyFile', 'moveFile', 'deletePath', 'writeFile'],
  imagePicker: ['setStatus'],
  notifications: ['requestPermission', 'setPermission'],
  settingsStorage: ['writeSettings'],
};

/** Returns a Map of what survives a reload. A file's key is its absolute path. */
export async function createSnapshot(services) {
  const { database, fileSystem, settingsStorage } = services;
  return new Map([
    ['device', await readDeviceState(services)],
    ['settings', await settingsStorage.readSettings()],
    ['database', database.exportBytes()],
    ...fileSystem
      .listPaths(fileSystem.documentDirectory)
      .map(path => [path, fileSystem.readFile(path)]),
  ]);
}

export async function restoreSnapshot(services, snapshot) {
  const { database, fileSystem, settingsStorage } = services;
  applyDeviceState(services, snapshot.get('device'));
  await settingsStorage.writeSettings(snapshot.get('settings'));
  database.importBytes(snapshot.get('database'));
  for (const [key, value] of snapshot) {
    if (key.startsWith(fileSystem.documentDirectory)) {
      fileSystem.writeFile(key, value);
    }
  }
}

function observeMethod(service, methodName, onCall) {
  const callMethod = service[methodName];
  service[methodName] = (...args) => {
    onCall(...args);
    return callMethod(...args);
  };
}

/** Calls onChange once after each task that writes, so never inside a transaction. */
export function observeWrites(services, onChange) {
  let timerId;

  function scheduleChange() {
    clearTimeout(timerId);
    timerId = setTimeout(onChange);
  }

  for (const [serviceName, methodNames] of Object.entries(WRITE_METHOD_NAMES)) {
    for (const methodName of methodNames) {
      observeMethod(services[serviceName], methodName, scheduleChange);
    }
  }
  observeMethod(services.database, 'execute', sql => {
    if (WRITE_STATEMENT_PATTERN.test(sql)) {
      scheduleChange();
    }
  });
}
