import CoverableView from '../../components/feedback/CoverableView';
import { useAppStore } from '../../hooks/useActionContext';
import { isContentHidden } from '../../store';
import LockScreen from './LockScreen';

/** children stay mounted under the lock, so the last screen and its draft return. */
const LockGate = ({ children }) => {
  const isHidden = useAppStore(isContentHidden);

  return (
    <>
      <CoverableView isCovered={isHidden}>{children}</CoverableView>
      {isHidden && <LockScreen />}
    </>
  );
};

export default LockGate;
