import { screen, userEvent } from '@testing-library/react-native';

import { getButton } from '../../../dev/testing/queries';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { BilingualText } from './BilingualText';
import { ErrorBoundary } from './ErrorBoundary';

async function renderFailingChild() {
  const getText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Child = () => <BilingualText>{getText()}</BilingualText>;
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  return { getText, services };
}

test('mounts its children again on "Start again"', async () => {
  const { getText } = await renderFailingChild();
  getText.mockReturnValue('Recovered');

  await userEvent.press(getButton('Start again'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('hides the splash screen when the first screen fails', async () => {
  const { services } = await renderFailingChild();

  expect(services.splashScreen.hide).toHaveBeenCalled();
});
