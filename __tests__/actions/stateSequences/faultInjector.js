const ASYNC_METHODS_BY_SERVICE = {
  billing: ['purchase', 'getEntitlement'],
  fileSystem: ['copyFile', 'deletePath', 'getFileSize'],
  imagePicker: ['pickImage', 'deleteTemporaryFiles'],
  notifications: [
    'listScheduledIds',
    'scheduleNotification',
    'cancelNotification',
  ],
  settingsStorage: ['readSettings', 'writeSettings'],
  widgets: ['writeTimeline'],
};

export class InjectedError extends Error {}

/**
 * Wraps services for one process. After setFault({ callIndex, isKill }), the
 * service call at callIndex fails. With isKill, no later call has an effect either.
 */
export function createFaultInjector(services) {
  let fault = null;
  let callCount = 0;
  let wasKilled = false;

  function callService(serviceName, methodName, args) {
    // SQLite's ROLLBACK always ends the transaction, so it gets no fault.
    const isFaultyCall =
      callCount === fault?.callIndex && args[0] !== 'ROLLBACK';
    callCount += 1;
    wasKilled ||= isFaultyCall && fault.isKill;
    if (isFaultyCall || wasKilled) {
      throw new InjectedError(`${serviceName}.${methodName} failed`);
    }
    return services[serviceName][methodName](...args);
  }

  const faultyServices = {
    ...services,
    database: {
      execute: (...args) => callService('database', 'execute', args),
    },
  };
  for (const [name, methodNames] of Object.entries(ASYNC_METHODS_BY_SERVICE)) {
    faultyServices[name] = { ...services[name] };
    for (const methodName of methodNames) {
      faultyServices[name][methodName] = async (...args) =>
        callService(name, methodName, args);
    }
  }

  return {
    faultyServices,
    wasKilled: () => wasKilled,
    setFault(nextFault) {
      fault = nextFault;
      callCount = 0;
    },
  };
}
