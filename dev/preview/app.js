import { AppRegistry, TextInput } from 'react-native';

import App from '../../App';
import { name as appName } from '../../app.json';
import { updateControls } from './controls';
import { loadFonts } from './fonts';
import { createBrowserServices } from './services/createBrowserServices';
import { pressNotification } from './services/notifications';
import { systemEvents } from './systemEvents';

// @gorhom/bottom-sheet calls this function, which react-native-web exports
// under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// The interface of the simulated device for Playwright and the control panel.
window.previewDevice = {
  events: systemEvents,
  pressNotification,
  updateControls,
};

AppRegistry.registerComponent(appName, () => App);

loadFonts().then(() => {
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services: createBrowserServices() },
  });
});
