import { syncDevice } from '../../actions/deviceSync';
import { dismissLockWarning } from '../../actions/lock';
import Banner from '../../components/Banner';
import {
  useActionContext,
  useAppStore,
  useIsPaid,
} from '../../hooks/useActionContext';

const DeviceBanners = () => {
  const context = useActionContext();
  const isPaid = useIsPaid();
  const wasLockTurnedOff = useAppStore(state => state.wasLockTurnedOff);
  const hasWidgetSyncFailed = useAppStore(state => state.hasWidgetSyncFailed);

  return (
    <>
      {wasLockTurnedOff && (
        <Banner
          isAlert
          icon="lock-open-variant-outline"
          title="App lock is off"
          message="This phone has no passcode. Set one, then turn the lock back on in Settings."
          actionLabel="OK"
          onAction={() => dismissLockWarning(context)}
        />
      )}
      {hasWidgetSyncFailed && isPaid && (
        <Banner
          icon="widgets-outline"
          title="Couldn't update the widget"
          message="Its countdown may be out of date."
          actionLabel="Retry"
          onAction={() => syncDevice(context)}
        />
      )}
    </>
  );
};

export default DeviceBanners;
