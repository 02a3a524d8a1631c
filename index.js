import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { API_BASE_URL } from './src/config/api';
import { unavailableBilling } from './src/native/billing';
import { createDeviceServices } from './src/native/createDeviceServices';

const services = createDeviceServices({
  apiBaseUrl: API_BASE_URL,
  billing: unavailableBilling,
});

const ReleaseApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => ReleaseApp);
