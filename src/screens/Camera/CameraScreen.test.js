import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderApp';
import { ServiceError } from '../../services/ServiceError';

const QUESTION = 'What is this pattern?';

const findButton = name =>
  screen.findByRole('button', { name, disabled: false });
const findQuestionInput = () => screen.findByLabelText('Type your question');
const denyCamera = ({ device }) => device.setPermission('camera', 'denied');

async function renderWithPhoto() {
  const app = await renderScreen('Camera');
  await app.user.press(await findButton('Take photo'));
  return app;
}

describe('viewfinder', () => {
  test('captures with the flash once it is turned on', async () => {
    const { user, device } = await renderScreen('Camera');
    await user.press(await findButton('Turn flash on'));

    await user.press(await findButton('Take photo'));

    expect(device.camera.capturePhoto).toHaveBeenCalledWith({
      isFlashEnabled: true,
    });
  });

  test('switches to the front camera, which has no flash', async () => {
    const { user } = await renderScreen('Camera');
    await findButton('Turn flash on');

    await user.press(await findButton('Switch camera'));

    expect(screen.getByTestId('camera-view')).toHaveProp('position', 'front');
    expect(
      screen.queryByRole('button', { name: /flash/ }),
    ).not.toBeOnTheScreen();
  });

  test('allows another attempt after a failed capture', async () => {
    const { user, device } = await renderScreen('Camera');
    device.camera.capturePhoto.mockRejectedValue(
      new ServiceError('capture_failed'),
    );

    await user.press(await findButton('Take photo'));

    expect(await screen.findByText(/couldn't be taken/)).toBeOnTheScreen();
    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  test('hands the photo to the open chat when it was started from one', async () => {
    const { user, navigate } = await renderScreen('Chat');
    await navigate('Camera', { returnsToChat: true });

    await user.press(await findButton('Take photo'));

    expect(await findButton('Remove photo')).toBeOnTheScreen();
  });
});

describe('without a camera', () => {
  test('opens the settings when the permission is denied', async () => {
    const { user, services } = await renderScreen('Camera', {
      seed: denyCamera,
    });

    await user.press(await findButton('Open settings'));

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('accepts a library photo when the permission is denied', async () => {
    const { user } = await renderScreen('Camera', { seed: denyCamera });
    await screen.findByText('Camera access is off');

    await user.press(await findButton('Choose from library'));

    expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('offers the library when the camera fails', async () => {
    await renderScreen('Camera');

    await fireEvent(await screen.findByTestId('camera-view'), 'error');

    expect(screen.getByText("The camera isn't available")).toBeOnTheScreen();
    expect(await findButton('Choose from library')).toBeOnTheScreen();
  });

  test('shows the feature as unavailable without a vision provider', async () => {
    await renderScreen('Camera', {
      seed: ({ api }) => {
        api.catalog.capabilities.vision = false;
      },
    });

    expect(
      await screen.findByText('Not available right now'),
    ).toBeOnTheScreen();
  });
});

describe('question', () => {
  test('shows the cost of a question', async () => {
    await renderWithPhoto();

    expect(await screen.findByText('2 credits a question')).toBeOnTheScreen();
  });

  test('fills the question from a suggestion', async () => {
    const { user } = await renderWithPhoto();

    await user.press(await findButton('Read the text'));

    expect(await findQuestionInput()).toHaveDisplayValue(
      'Write out the text in this photo.',
    );
  });

  test('keeps the question across a retake', async () => {
    const { user } = await renderWithPhoto();
    await user.paste(await findQuestionInput(), QUESTION);

    await user.press(await findButton('Retake'));
    await user.press(await findButton('Take photo'));

    expect(await findQuestionInput()).toHaveDisplayValue(QUESTION);
  });

  test('asks before discarding a typed question', async () => {
    const { user } = await renderWithPhoto();
    await user.paste(await findQuestionInput(), QUESTION);
    await user.press(await findButton('Retake'));

    await user.press(await findButton('Close'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('sends the question with the photo in a new chat', async () => {
    const { user, api } = await renderWithPhoto();
    await user.paste(await findQuestionInput(), QUESTION);

    await user.press(await findButton('Send'));

    await waitFor(() =>
      expect(api.requests.map(({ body }) => body)).toContainEqual({
        text: QUESTION,
        attachmentId: expect.any(String),
      }),
    );
  });
});
