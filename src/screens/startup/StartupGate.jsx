import { useAppStore } from '../../hooks/useActionContext';
import { useAppLifecycle } from '../../hooks/useAppLifecycle';
import StartupErrorScreen from './StartupErrorScreen';
import StartupProgressScreen from './StartupProgressScreen';

/** Mounts children once the settings and the database are readable. */
const StartupGate = ({ children }) => {
  const startupStatus = useAppStore(state => state.startupStatus);
  useAppLifecycle();

  if (startupStatus === 'loading') {
    return <StartupProgressScreen />;
  }
  return startupStatus === 'ready' ? (
    children
  ) : (
    <StartupErrorScreen status={startupStatus} />
  );
};

export default StartupGate;
