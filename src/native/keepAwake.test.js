import { mockScreen } from '../../dev/testing/keepAwakeMock';
import { allowScreenSleep, keepScreenAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () =>
  require('../../dev/testing/keepAwakeMock'),
);

test('keeps the screen awake while another tag is active', () => {
  keepScreenAwake('recorder');
  keepScreenAwake('audioPlayer');

  allowScreenSleep('recorder');

  expect(mockScreen.isKeptAwake).toBe(true);
});
