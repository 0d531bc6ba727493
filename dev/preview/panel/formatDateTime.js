/** "Apr 29, 2027, 9:00 AM", from a Date or a timestamp. */
export function formatDateTime(instant) {
  return new Date(instant).toLocaleString('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}
