import { useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createActionContext } from './src/actions/context';
import FeedbackProvider from './src/components/feedback/FeedbackProvider';
import RootErrorBoundary from './src/components/feedback/RootErrorBoundary';
import { ActionContext } from './src/hooks/useActionContext';
import RootNavigator from './src/navigation/RootNavigator';
import LockGate from './src/screens/lock/LockGate';
import StartupGate from './src/screens/startup/StartupGate';

/** services holds every device capability; an entry point supplies adapters or stand-ins. */
const App = ({ services }) => {
  const [context] = useState(() => createActionContext(services));

  return (
    <ActionContext value={context}>
      <SafeAreaProvider initialMetrics={services.initialSafeAreaMetrics}>
        <StatusBar barStyle="light-content" />
        <RootErrorBoundary>
          <LockGate>
            <FeedbackProvider>
              <StartupGate>
                <RootNavigator />
              </StartupGate>
            </FeedbackProvider>
          </LockGate>
        </RootErrorBoundary>
      </SafeAreaProvider>
    </ActionContext>
  );
};

export default App;
