import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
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

global.XMLHttpRequest = NodeXMLHttpRequest;
