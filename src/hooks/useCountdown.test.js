import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts down once per second', async () => {
  const { result } = await renderHook(() => useCountdown(45));

  await act(() => jest.advanceTimersByTime(3000));

  expect(result.current.remainingSeconds).toBe(42);
});

test('includes the time during which timers were paused', async () => {
  const { result } = await renderHook(() => useCountdown(45));

  jest.setSystemTime(Date.now() + 60_000);
  await act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSeconds).toBe(0);
});

test('restarts after it has ended', async () => {
  const { result } = await renderHook(() => useCountdown(45));
  await act(() => jest.advanceTimersByTime(45_000));

  await act(() => result.current.restartCountdown());
  await act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSeconds).toBe(44);
});
