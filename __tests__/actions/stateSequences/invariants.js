import { addDays } from '../../../src/domain/calendarDate';
import { getDaysLeft, toCalendarDate } from '../../../src/domain/deadline';
import {
  listNotificationTimes,
  listPhotoFiles,
} from '../../support/deviceState';
import { readTable } from '../../support/testDatabase';

export function getEntitlement({ context }) {
  return context.store.getState().settings.entitlement;
}

export function countRecords({ model }) {
  return {
    noticeCount: model.notices.length,
    assetCount: model.assets.length,
    photoCount: model.photos.length,
  };
}

/** model deletes dependents with their parent, so an orphaned or lost row fails here. */
export function expectRowsToMatchModel({ services, model }) {
  expect({
    notices: readTable(services.database, 'Notice'),
    assets: readTable(services.database, 'Asset'),
    flags: readTable(services.database, 'DisputeFlag'),
    photos: readTable(services.database, 'Photo'),
  }).toMatchObject(model);
}

/** Ignores a file that is recorded for deletion at the next launch. */
export function expectOneFilePerPhoto({ services, model }) {
  const toAbsolutePath = ({ filePath }) => `/documents/${filePath}`;
  const pendingPaths = readTable(services.database, 'PendingFileDeletion').map(
    toAbsolutePath,
  );

  expect(
    listPhotoFiles(services).filter(path => !pendingPaths.includes(path)),
  ).toEqual(model.photos.map(toAbsolutePath).sort());
}

export function expectNoAdditionPastFreeLimits(app, previousCounts) {
  const { noticeCount, assetCount, photoCount } = countRecords(app);

  expect(noticeCount).toBeLessThanOrEqual(
    Math.max(1, previousCounts.noticeCount),
  );
  expect(assetCount).toBeLessThanOrEqual(
    Math.max(10, previousCounts.assetCount),
  );
  expect(photoCount).toBeLessThanOrEqual(previousCounts.photoCount);
}

function isInFuture({ services }, localTime) {
  return new Date(localTime) > services.clock.getNow();
}

/** Returns each list of future reminder times that the rules allow for a deadline. */
function listAllowedSchedules(app, { status, appealDeadline }) {
  const listTimes = (...dayCounts) =>
    dayCounts
      .map(dayCount => `${addDays(appealDeadline, -dayCount)}T09:00`)
      .filter(time => isInFuture(app, time));

  if (status !== 'open') {
    return [[]];
  }
  if (getEntitlement(app) !== 'free') {
    return [listTimes(30, 14, 7, 0)];
  }
  // Within the last 7 days there is no reminder when one has already fired.
  return listTimes(7).length > 0 ? [listTimes(7)] : [listTimes(1), []];
}

export function expectNotificationsToMatchDatabase(app) {
  const reminders = readTable(app.services.database, 'Reminder').filter(
    ({ fireAt }) => isInFuture(app, fireAt),
  );
  const listTimes = predicate =>
    reminders
      .filter(predicate)
      .map(({ fireAt }) => fireAt)
      .sort();

  expect(listNotificationTimes(app.services)).toEqual(
    listTimes(row => row.enabled),
  );
  for (const notice of app.model.notices) {
    expect(listAllowedSchedules(app, notice)).toContainEqual(
      listTimes(row => row.noticeId === notice.id && row.kind !== 'annual'),
    );
  }
}

export function expectWidgetToMatchDatabase(app) {
  const { clock, widgets } = app.services;
  const today = toCalendarDate(clock.getNow());
  const dayCounts = app.model.notices
    .filter(({ status }) => status === 'open')
    .map(({ appealDeadline }) => getDaysLeft(appealDeadline, today))
    .sort((first, second) => first - second);
  const daysLeft = dayCounts.find(count => count >= 0) ?? dayCounts.at(-1);
  const { isEntitled, entries } = widgets.getTimeline();

  expect(isEntitled).toBe(getEntitlement(app) !== 'free');
  expect(entries.find(({ date }) => date === today)?.daysLeft).toBe(
    isEntitled ? daysLeft : undefined,
  );
}
