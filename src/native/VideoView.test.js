import { render } from '@testing-library/react-native';
import Video from 'react-native-video';

import { VideoView } from './VideoView';

jest.mock('react-native-video', () => jest.fn(() => null));

test.each([
  ['onProgress', { currentTime: 1.5 }, { positionSeconds: 1.5 }],
  ['onError', { error: { code: -11800 } }, { code: 'playback_failed' }],
])('converts the event of %s', async (propName, libraryEvent, expected) => {
  const props = { [propName]: jest.fn() };
  await render(<VideoView uri="file:///a.mp4" {...props} />);
  const [libraryProps] = Video.mock.lastCall;

  libraryProps[propName](libraryEvent);

  expect(props[propName].mock.lastCall[0]).toMatchObject(expected);
});
