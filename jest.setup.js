import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
} from 'react-native-reanimated';

import { NodeXMLHttpRequest } from './dev/testing/NodeXMLHttpRequest';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The preset's font scale is 2, which selects the large-text layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

global.XMLHttpRequest = NodeXMLHttpRequest;

// The test renderer has no native nodes, which the bottom sheet reports on each opening.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    printWarning(message, ...details);
  }
};
