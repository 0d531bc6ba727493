// Entry point of debug builds on a phone: the real device, with a fake store.
import App from '../App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { registerApp } from '../src/services/registerApp';
import { createFakeBilling } from './fakeBilling';

const deviceServices = createDeviceServices();
const billing = createFakeBilling({ clock: deviceServices.clock });

registerApp(App, { ...deviceServices, billing });
