import { syncDevice } from '../../actions/deviceSync';
import Banner from '../../components/Banner';
import {
  useActionContext,
  useAppStore,
  useIsPaid,
} from '../../hooks/useActionContext';

const WidgetBanner = () => {
  const context = useActionContext();
  const isPaid = useIsPaid();
  const hasWidgetSyncFailed = useAppStore(state => state.hasWidgetSyncFailed);

  if (!isPaid || !hasWidgetSyncFailed) {
    return null;
  }
  return (
    <Banner
      icon="widgets-outline"
      title="Couldn't update the widget"
      message="Its countdown may be out of date."
      actionLabel="Retry"
      onAction={() => syncDevice(context)}
    />
  );
};

export default WidgetBanner;
