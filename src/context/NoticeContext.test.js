import { act, fireEvent, screen } from '@testing-library/react-native';

import { getButton } from '../../dev/testing/queries';
import { renderComponent } from '../../dev/testing/renderComponent';
import { Button } from '../components/common/Button';
import { useNotices } from './NoticeContext';

const NoticeButton = ({ showNotice }) => {
  const notices = useNotices();
  return <Button label="Show" onPress={() => showNotice(notices)} />;
};

async function renderNotice(showNotice) {
  await renderComponent(<NoticeButton showNotice={showNotice} />);
  jest.useFakeTimers();
  await fireEvent.press(getButton('Show'));
}

afterEach(() => jest.useRealTimers());

test('shows a toast for 3 seconds', async () => {
  await renderNotice(({ showToast }) => showToast('Copied'));

  await act(() => jest.advanceTimersByTime(2999));
  expect(screen.getByRole('alert')).toHaveTextContent('Copied');

  await act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('translates the code of an error toast', async () => {
  await renderNotice(({ showErrorToast }) =>
    showErrorToast({ code: 'duplicate_report' }),
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Already reported');
});

test('runs the action of a notification and hides it', async () => {
  const onPress = jest.fn();
  await renderNotice(({ showNotification }) =>
    showNotification({
      title: 'Your video is ready',
      description: 'Desert caravan',
      actionLabel: 'Watch',
      onPress,
    }),
  );

  await fireEvent.press(screen.getByText('Watch'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Your video is ready')).toBeNull();
});
