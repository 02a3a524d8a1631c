import { Alert, AppRegistry, NativeModules } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { createDeviceServices } from '../src/native/createDeviceServices';
import { createFakeBilling } from './FakeBilling';

const API_PORT = 8443;
const STAND_IN_PORT = 8444;

// `npm run dev` runs on the host that served this bundle: 10.0.2.2 for the
// Android emulator, and localhost for the iOS simulator or `adb reverse`.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const promptForOutcome = planId =>
  new Promise(resolve => {
    Alert.alert('Test purchase', `Choose the outcome for ${planId}.`, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancel') },
      { text: 'Refuse', onPress: () => resolve('refusal') },
      { text: 'Approve', onPress: () => resolve('success') },
    ]);
  });

const services = createDeviceServices({
  apiBaseUrl: `https://${hostname}:${API_PORT}`,
  billing: createFakeBilling({
    standInUrl: `https://${hostname}:${STAND_IN_PORT}`,
    chooseOutcome: promptForOutcome,
    onManage: () =>
      Alert.alert('Test subscription', 'A release build opens the store here.'),
  }),
});

const DevelopmentApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => DevelopmentApp);
