// methodPath names a method of a stand-in, such as "billing.setMode".

export const STUB_ERROR_MESSAGE = 'The service method is stubbed to throw';

export function callService(page, methodPath, ...args) {
  return page.evaluate(
    ([serviceName, methodName, ...methodArgs]) =>
      window.services[serviceName][methodName](...methodArgs),
    [...methodPath.split('.'), ...args],
  );
}

export function stubServiceError(page, methodPath) {
  return page.evaluate(
    ([serviceName, methodName, message]) => {
      window.services[serviceName][methodName] = () => {
        throw new Error(message);
      };
    },
    [...methodPath.split('.'), STUB_ERROR_MESSAGE],
  );
}

/** The method returns a promise that never settles. */
export function stubServicePending(page, methodPath) {
  return page.evaluate(([serviceName, methodName]) => {
    window.services[serviceName][methodName] = () => new Promise(() => {});
  }, methodPath.split('.'));
}

export function stubServiceResult(page, methodPath, result) {
  return page.evaluate(
    ([serviceName, methodName, value]) => {
      window.services[serviceName][methodName] = async () => value;
    },
    [...methodPath.split('.'), result],
  );
}
