import { AppRegistry, TextInput } from 'react-native';

import App from '../../App';
import { name as appName } from '../../app.json';
import { updateControls } from './controls';
import { loadFonts } from './fonts';
import { simulateFontScale } from './fontScale';
import { createBrowserServices } from './services/createBrowserServices';
import { notifications, pressNotification } from './services/notifications';
import { systemEvents } from './systemEvents';

// @gorhom/bottom-sheet calls this function, which react-native-web exports
// under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// The interface of the simulated device for Playwright and the control panel.
window.previewDevice = {
  events: systemEvents,
  showNotification: notifications.show,
  pressNotification,
  updateControls,
};

const rootElement = document.getElementById('root');
simulateFontScale(rootElement);

AppRegistry.registerComponent(appName, () => App);

loadFonts().then(() => {
  AppRegistry.runApplication(appName, {
    rootTag: rootElement,
    initialProps: { services: createBrowserServices() },
  });
});
