/** Returns the evidence due date and hearing date of a filed notice as [{ label, date }], earliest first. */
export function listHearingEvents(notice) {
  if (notice.status !== 'filed') {
    return [];
  }
  return [
    { label: 'Evidence due', date: notice.evidenceDueDate },
    { label: 'Hearing', date: notice.hearingDate },
  ]
    .filter(event => event.date)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
