import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { ErrorAlert } from './ErrorAlert';

test.each([
  [
    { code: 'file_too_large', limit: 20_971_520 },
    'This file is too large. The limit is 20 MB.',
  ],
  [{ code: 'file_too_large' }, 'This file is too large. Choose a smaller one.'],
  [{ code: 'seat_limit_reached', limit: 5 }, 'Seat limit reached'],
  [
    { code: 'added_later', message: 'Server text' },
    'Something went wrong. Try again.',
  ],
])('translates %j', async (error, expectedMessage) => {
  await renderComponent(<ErrorAlert error={error} />);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  undefined,
  { code: 'cancelled' },
  { code: 'insufficient_credits', status: 402 },
])('shows nothing for %j', async error => {
  await renderComponent(<ErrorAlert error={error} />);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('announces its message to screen readers', async () => {
  await renderComponent(<ErrorAlert error={{ code: 'network_error' }} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Check your connection.',
  );
});
