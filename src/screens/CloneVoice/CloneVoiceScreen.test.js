import { fireEvent, screen } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';
import { SPEECH } from '../../../dev/testing/soundLevels';

const findSaveButton = () => findButton(/Save voice/);
const findNewVoice = () => screen.findByRole('radio', { name: /Story voice/ });

/** Opens the form with everything entered except the sample. */
async function renderForm({ name = 'Story voice', ...options } = {}) {
  const app = await renderScreen('CloneVoice', {
    plan: 'allinone',
    ...options,
  });
  const { user, device } = app;
  await fireEvent.changeText(await screen.findByLabelText('Voice name'), name);
  await user.press(screen.getByRole('checkbox'));

  const startRecording = async seconds => {
    await user.press(await findButton('Record'));
    await device.emitMicrophoneLevels(SPEECH, seconds * 1000);
  };
  const recordSample = async seconds => {
    await startRecording(seconds);
    await user.press(await findButton('Stop'));
  };
  return { ...app, startRecording, recordSample };
}

test('a saved voice is selected in Voice Studio', async () => {
  const { user, recordSample } = await renderForm();
  await recordSample(45);

  await user.press(await findSaveButton());

  expect(await findNewVoice()).toBeChecked();
});

test('saves an uploaded sample', async () => {
  const { user } = await renderForm();
  await user.press(await findButton('Upload instead'));

  await user.press(await findSaveButton());

  expect(await findNewVoice()).toBeVisible();
});

test('Save is disabled without consent', async () => {
  const { user, recordSample } = await renderForm();
  await recordSample(45);

  await user.press(screen.getByRole('checkbox', { checked: true }));

  expect(await findSaveButton()).toBeDisabled();
});

test.each(['   ', 'a'.repeat(41)])(
  'Save is disabled for the name %j',
  async name => {
    const { recordSample } = await renderForm({ name });

    await recordSample(45);

    expect(await findSaveButton()).toBeDisabled();
  },
);

test('a 29 s recording is refused with its cause', async () => {
  const { recordSample } = await renderForm();

  await recordSample(29);

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 30 seconds/);
  expect(await findSaveButton()).toBeDisabled();
});

test('triggers a haptic at 30 s of recording', async () => {
  const { services, startRecording } = await renderForm();

  await startRecording(30);

  expect(services.haptics.trigger).toHaveBeenLastCalledWith(
    'notificationSuccess',
  );
});

test('stops recording before the sample exceeds 120 s', async () => {
  const { startRecording } = await renderForm();

  await startRecording(119.5);

  expect(await findSaveButton()).toBeEnabled();
});

test('leaving the foreground stops recording and keeps the sample', async () => {
  const { device, startRecording } = await renderForm();
  await startRecording(45);

  await device.setAppState('background');

  expect(device.isRecording()).toBe(false);
  expect(await findSaveButton()).toBeEnabled();
});

test('refuses a file above 30 MB before uploading it', async () => {
  const { user, services, device } = await renderForm();
  services.pickers.pickAudio.mockResolvedValueOnce(
    device.createFile({
      name: 'a.wav',
      type: 'audio/wav',
      size: 31 * 1024 * 1024,
    }),
  );

  await user.press(await findButton('Upload instead'));

  expect(screen.getByRole('alert')).toHaveTextContent(/limit is 30 MB/);
});

test.each([
  [{ status: 422, code: 'audio_too_long', limit: 120 }, /limit is 120 seconds/],
  [{ status: 422, code: 'no_speech' }, /didn't hear any speech/],
  [{ status: 415, code: 'unsupported_format' }, /type of file isn't supported/],
])('names the cause of the refusal %j', async (refusal, expectedText) => {
  const { api, user } = await renderForm();
  api.failRequests('POST /voices', refusal);
  await user.press(await findButton('Upload instead'));

  await user.press(await findSaveButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test.each([
  [
    'a network failure',
    1,
    api => api.dropRequests('POST /voices', { count: 1 }),
  ],
  [
    'a provider failure',
    2,
    api => api.providers.setBehavior('cloning', 'failed', { count: 1 }),
  ],
])(
  'Retry after %s uses %d distinct idempotency keys',
  async (_, expectedKeyCount, injectFault) => {
    const { api, user, recordSample } = await renderForm();
    await recordSample(45);
    injectFault(api);
    await user.press(await findSaveButton());

    await user.press(await findButton(/Retry/));

    await findNewVoice();
    const keys = api.requests
      .map(({ headers }) => headers['idempotency-key'])
      .filter(Boolean);
    expect(new Set(keys).size).toBe(expectedKeyCount);
  },
);

test('asks before discarding a recording', async () => {
  const { user, recordSample } = await renderForm({ name: '' });
  await recordSample(45);

  await user.press(await findButton('Back'));

  expect(await findButton('Discard')).toBeOnTheScreen();
});

test('a denied microphone shows the explanation with Open settings', async () => {
  const { user } = await renderForm({
    seed: ({ device }) => device.setPermission('microphone', 'denied'),
  });

  await user.press(await findButton('Record'));

  expect(await findButton('Open settings')).toBeOnTheScreen();
});

test('offers the passages in Urdu under the English UI', async () => {
  const { user } = await renderForm();

  await user.press(await findButton('اردو'));

  expect(screen.getByText(/صبح کا سورج/)).toBeVisible();
});
