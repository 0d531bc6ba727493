import fc from 'fast-check';
import { UpgradeRequiredError } from '../../../src/domain/tierLimits';
import {
  createTestServices,
  flushPromises,
} from '../../support/createTestServices';
import {
  buildAssets,
  buildFlag,
  buildNotice,
  buildPhoto,
} from '../../support/records';
import { readTable } from '../../support/testDatabase';
import { DEVICE_COMMANDS, restartProcess } from './deviceCommands';
import { InjectedError } from './faultInjector';
import {
  countRecords,
  expectNoAdditionPastFreeLimits,
  expectNotificationsToMatchDatabase,
  expectOneFilePerPhoto,
  expectRowsToMatchModel,
  expectWidgetToMatchDatabase,
  getEntitlement,
} from './invariants';
import { RECORD_COMMANDS } from './recordCommands';

const COMMANDS = { ...RECORD_COMMANDS, ...DEVICE_COMMANDS };

const faultArbitrary = fc.record({
  callIndex: fc.oneof(fc.nat(6), fc.nat(24)),
  isKill: fc.boolean(),
});

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  recordIndex: fc.nat(3),
  dayCount: fc.integer({ min: -10, max: 40 }),
  fault: fc.option(faultArbitrary, { freq: 2 }),
});

/** Starts one asset below the free limit, so that short sequences reach it. */
async function createApp(entitlement) {
  const model = {
    notices: [buildNotice()],
    assets: buildAssets(9, { noticeId: 'notice-1' }),
    flags: [buildFlag({ assetId: 'asset-1' })],
    photos: [buildPhoto()],
  };
  const app = {
    model,
    services: await createTestServices({ entitlement, ...model }),
  };
  await restartProcess(app);
  return app;
}

function selectRecords({ model, services }, recordIndex) {
  const selectRecord = records => records[recordIndex % records.length];
  return {
    notice: selectRecord(model.notices),
    asset: selectRecord(model.assets),
    photo: selectRecord(model.photos),
    reminder: selectRecord(readTable(services.database, 'Reminder')),
  };
}

/** Launches again when the step's fault killed the process or failed its launch. */
async function runStep(app, step) {
  const runCommand = COMMANDS[step.commandName];
  app.injector.setFault(step.fault);
  try {
    await runCommand(app, { ...step, ...selectRecords(app, step.recordIndex) });
  } catch (error) {
    if (!(
      error instanceof InjectedError || error instanceof UpgradeRequiredError
    )) {
      throw error;
    }
  }
  await flushPromises();
  const { startupStatus } = app.context.store.getState();
  if (app.injector.wasKilled() || startupStatus !== 'ready') {
    await restartProcess(app);
  }
}

/** The device may differ from the database only while the Dashboard reports a failed sync. */
function expectValidStateAfterStep(app, { wasFree, previousCounts }) {
  const { hasReminderSyncFailed, hasWidgetSyncFailed } =
    app.context.store.getState();
  expectRowsToMatchModel(app);
  expectOneFilePerPhoto(app);
  if (wasFree) {
    expectNoAdditionPastFreeLimits(app, previousCounts);
  }
  if (!hasReminderSyncFailed) {
    expectNotificationsToMatchDatabase(app);
  }
  if (!hasWidgetSyncFailed) {
    expectWidgetToMatchDatabase(app);
  }
}

async function expectFullRecoveryAtLaunch(app) {
  await restartProcess(app);

  const { entitlement } = await app.services.billing.getEntitlement();
  expect(getEntitlement(app)).toBe(entitlement);
  expect(readTable(app.services.database, 'PendingFileDeletion')).toEqual([]);
  expectRowsToMatchModel(app);
  expectOneFilePerPhoto(app);
  expectNotificationsToMatchDatabase(app);
  expectWidgetToMatchDatabase(app);
}

test('keeps records, files, free limits and the device consistent through any sequence of actions and faults', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('free', 'pro'),
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      async (entitlement, steps) => {
        const app = await createApp(entitlement);
        for (const step of steps) {
          const wasFree = getEntitlement(app) === 'free';
          const previousCounts = countRecords(app);
          await runStep(app, step);
          expectValidStateAfterStep(app, { wasFree, previousCounts });
        }
        await expectFullRecoveryAtLaunch(app);
      },
    ),
    { seed: 2027, numRuns: 40, unbiased: true },
  );
});
