import App from './App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { registerApp } from './src/services/registerApp';
import { unavailableBilling } from './src/services/unavailableBilling';

registerApp(App, { ...createDeviceServices(), billing: unavailableBilling });
