import { deleteAllData } from '../../src/actions/dataReset';
import { syncDevice } from '../../src/actions/deviceSync';
import { exportChecklistPdf } from '../../src/actions/pdfExport';
import {
  createStartedContext,
  flushPromises,
  restartWithoutScreens,
} from '../support/createTestServices';
import {
  buildAsset,
  buildFlag,
  buildNotice,
  buildPhoto,
} from '../support/records';
import { suspendNextCall } from '../support/serviceFaults';
import { readTable } from '../support/testDatabase';

const TABLE_NAMES = ['Notice', 'Asset', 'DisputeFlag', 'Photo', 'Reminder'];
const NO_DATA = { rows: [], paths: [], notifications: [], widgetEntries: [] };

let context;
let services;

beforeEach(async () => {
  context = await createStartedContext({
    entitlement: 'lifetime',
    settings: { businessName: 'Corner Bakery' },
    notices: [buildNotice()],
    assets: [buildAsset()],
    flags: [buildFlag()],
    photos: [buildPhoto()],
  });
  services = context.services;
  await exportChecklistPdf(context, 'notice-1');
  await services.imagePicker.pickImage('camera');
});

function readRemainingData() {
  return {
    rows: TABLE_NAMES.flatMap(name => readTable(services.database, name)),
    paths: services.fileSystem.listPaths(),
    notifications: services.notifications.listScheduled(),
    widgetEntries: services.widgets.getTimeline().entries,
  };
}

test('removes records, photos, PDFs, notifications and the widget countdown', async () => {
  await deleteAllData(context);

  expect(readRemainingData()).toEqual(NO_DATA);
});

test('resets the settings but keeps the entitlement without asking the store', async () => {
  services.billing.setMode('fail');

  await deleteAllData(context);

  expect(await services.settingsStorage.readSettings()).toMatchObject({
    onboarded: false,
    defaultState: null,
    businessName: '',
    entitlement: 'lifetime',
  });
});

test.each([
  ['fileSystem', 'deletePath'],
  ['imagePicker', 'deleteTemporaryFiles'],
  ['notifications', 'cancelAllNotifications'],
  ['widgets', 'writeTimeline'],
])(
  'finishes at the launch after a kill at %s.%s',
  async (serviceName, methodName) => {
    suspendNextCall(services[serviceName], methodName);
    deleteAllData(context);
    await flushPromises();

    await restartWithoutScreens(services);

    expect(readRemainingData()).toEqual(NO_DATA);
  },
);

test('cancels a notification that was being scheduled during the deletion', async () => {
  const resumeCall = suspendNextCall(
    services.notifications,
    'scheduleNotification',
  );
  syncDevice(context);
  await flushPromises();
  deleteAllData(context);
  await flushPromises();

  resumeCall();
  await flushPromises();

  expect(readRemainingData()).toEqual(NO_DATA);
});
