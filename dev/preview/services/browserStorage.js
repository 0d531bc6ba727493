const STORE_NAME = 'entries';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function waitForTransaction(transaction) {
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
  });
}

/** Keeps one Map in the IndexedDB database named databaseName. */
export async function openBrowserStorage(databaseName) {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
  const connection = await waitForRequest(openRequest);
  const rows = await waitForRequest(
    connection.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
  );
  let storedEntries = new Map(rows.map(({ key, value }) => [key, value]));

  /** Writes only the differences, so that a save does not rewrite every photo. */
  function replaceEntries(entries) {
    const transaction = connection.transaction(STORE_NAME, 'readwrite');
    const objectStore = transaction.objectStore(STORE_NAME);
    for (const key of storedEntries.keys()) {
      if (!entries.has(key)) {
        objectStore.delete(key);
      }
    }
    for (const [key, value] of entries) {
      if (storedEntries.get(key) !== value) {
        objectStore.put({ key, value });
      }
    }
    transaction.commit();
    storedEntries = entries;
    return waitForTransaction(transaction);
  }

  return { getEntries: () => storedEntries, replaceEntries };
}
