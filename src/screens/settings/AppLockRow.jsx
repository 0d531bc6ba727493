import { disableLock, enableLock } from '../../actions/lock';
import SwitchRow from '../../components/SwitchRow';
import {
  useActionContext,
  useAppStore,
  useSetting,
} from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useFeedback } from '../../hooks/useFeedback';

const METHODS_BY_BIOMETRY_TYPE = {
  FaceID: 'Face ID',
  TouchID: 'Touch ID',
  Biometrics: 'Fingerprint or face',
};

const CHECK_FAILED_DIALOG = {
  icon: 'lock-open-variant-outline',
  tone: 'warning',
  title: 'App lock is still off',
  message: 'Pass the face or fingerprint check once to turn it on.',
  cancelLabel: 'OK',
};

const AppLockRow = () => {
  const context = useActionContext();
  const runAction = useActionRunner();
  const { showDialog } = useFeedback();
  const lockEnabled = useSetting('lockEnabled');
  const biometryType = useAppStore(state => state.biometryType);
  // Turning the lock off stays possible after biometrics are removed.
  const isUnavailable = !biometryType && !lockEnabled;

  const handleChange = isOn =>
    runAction(async () => {
      if (!isOn) {
        await disableLock(context);
      } else if (!(await enableLock(context))) {
        showDialog(CHECK_FAILED_DIALOG);
      }
    });

  return (
    <SwitchRow
      icon={biometryType === 'FaceID' ? 'face-recognition' : 'fingerprint'}
      title="App lock"
      subtitle={
        isUnavailable
          ? "Set up a fingerprint or face unlock in your phone's settings first"
          : `${METHODS_BY_BIOMETRY_TYPE[biometryType] ?? 'Passcode'} after 1 minute away`
      }
      isOn={lockEnabled}
      isDisabled={isUnavailable}
      onChange={handleChange}
    />
  );
};

export default AppLockRow;
