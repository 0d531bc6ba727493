import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { name as appName } from '../../app.json';

/** Registers the root component that the native projects mount. */
export function registerApp(App, services) {
  const AppRoot = () => (
    <GestureHandlerRootView>
      <App services={services} />
    </GestureHandlerRootView>
  );
  AppRegistry.registerComponent(appName, () => AppRoot);
}
