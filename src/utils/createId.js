/** Returns a version 4 UUID. React Native has no crypto.randomUUID. */
export function createId() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const digit = Math.floor(Math.random() * 16);
    return (symbol === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
