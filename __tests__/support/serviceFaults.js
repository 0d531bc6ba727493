/** Makes the next call of service[methodName] reject. */
export function rejectNextCall(service, methodName) {
  jest
    .spyOn(service, methodName)
    .mockRejectedValueOnce(new Error(`Injected failure of ${methodName}`));
}

/**
 * Suspends the next call of service[methodName] before it has any effect, and
 * returns resumeCall(). A restart without resumeCall() is a kill at that step.
 */
export function suspendNextCall(service, methodName) {
  const originalMethod = service[methodName];
  let resumeCall;
  const resumption = new Promise(resolve => {
    resumeCall = resolve;
  });
  service[methodName] = async (...args) => {
    service[methodName] = originalMethod;
    await resumption;
    return originalMethod(...args);
  };
  return resumeCall;
}

/** Keeps the next call of service[methodName] pending, and returns resolveCall(result). */
export function deferNextResult(service, methodName) {
  let resolveCall;
  const result = new Promise(resolve => {
    resolveCall = resolve;
  });
  jest.spyOn(service, methodName).mockReturnValueOnce(result);
  return resolveCall;
}
