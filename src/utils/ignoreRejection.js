/** Resolves when promise settles. For work whose failure needs no report. */
export function ignoreRejection(promise) {
  return promise.catch(() => {});
}
