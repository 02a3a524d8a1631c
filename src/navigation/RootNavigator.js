import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { OverlayHost } from '../components/common/OverlayHost';
import { CreationTracker } from '../components/creations/CreationTracker';
import { PurchaseSync } from '../components/plans/PurchaseSync';
import { UpgradeSheet } from '../components/plans/UpgradeSheet';
import { ContextMenuProvider } from '../context/ContextMenuContext';
import { OverlayProvider } from '../context/OverlayContext';
import { ReportSheetProvider } from '../context/ReportSheetContext';
import CodeEntryScreen from '../screens/SignIn/CodeEntryScreen';
import WelcomeScreen from '../screens/SignIn/WelcomeScreen';
import { selectIsSignedIn } from '../store/sessionSlice';
import { STACK_SCREENS } from './routes';
import TabNavigator from './TabNavigator';

const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  CodeEntry: CodeEntryScreen,
};
const SIGNED_IN_SCREENS = { Tabs: TabNavigator, ...STACK_SCREENS };

const Stack = createNativeStackNavigator();

/** The first entry of `screens` is the initial route. */
const ScreenStack = ({ screens }) => {
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

/** Everything here unmounts on sign-out, so no sheet or menu outlives the session. */
const SignedInApp = () => (
  <OverlayProvider>
    <ContextMenuProvider>
      <ReportSheetProvider>
        <OverlayHost>
          <ScreenStack screens={SIGNED_IN_SCREENS} />
        </OverlayHost>
      </ReportSheetProvider>
      <UpgradeSheet />
      <PurchaseSync />
      <CreationTracker />
    </ContextMenuProvider>
  </OverlayProvider>
);

const RootNavigator = () => {
  const isSignedIn = useSelector(selectIsSignedIn);
  return isSignedIn ? (
    <SignedInApp />
  ) : (
    <ScreenStack screens={SIGNED_OUT_SCREENS} />
  );
};

export default RootNavigator;
