import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderApp';
import { ServiceError } from '../../services/ServiceError';

const findButton = name => screen.findByRole('button', { name });

const startUpload = async user =>
  user.press(await findButton(/Upload a document.*200 pages/));

test('shows an uploaded document as processing until it is ready', async () => {
  const { user, api } = await renderScreen('Documents');
  api.providers.setBehavior('vision', 'paused');
  await startUpload(user);
  await screen.findByText('Processing');

  api.providers.setBehavior('vision', 'normal');

  expect(await findButton(/Ready.*3 pages/)).toBeOnTheScreen();
});

test('keeps an Urdu file name', async () => {
  const { user, services, device, request } = await renderScreen('Documents');
  services.pickers.pickDocument.mockResolvedValue(
    device.createFile({ name: 'سبق اول.pdf', type: 'application/pdf' }),
  );

  await startUpload(user);

  await screen.findByText('Ready');
  expect((await request('GET', '/documents')).items).toMatchObject([
    { fileName: 'سبق اول.pdf' },
  ]);
});

test('shows how much of the file has been sent', async () => {
  const { user, api } = await renderScreen('Documents');
  api.pauseRequests('POST /documents');

  await startUpload(user);

  expect(
    await screen.findByRole('progressbar', {
      name: 'Uploading',
      value: { now: 100 },
    }),
  ).toBeOnTheScreen();
});

test('removes a cancelled upload without an error', async () => {
  const { user, api } = await renderScreen('Documents');
  api.pauseRequests('POST /documents');
  await startUpload(user);

  await user.press(await findButton('Cancel upload'));

  expect(screen.queryByText(/Rental agreement/)).not.toBeOnTheScreen();
});

test('sends the same file again on Retry', async () => {
  const { user, api, services } = await renderScreen('Documents');
  api.dropRequests('POST /documents', { count: 1 });
  await startUpload(user);

  await user.press(await findButton('Retry'));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(services.pickers.pickDocument).toHaveBeenCalledTimes(1);
});

test('deletes the local copy of an uploaded file', async () => {
  const { user, services, device } = await renderScreen('Documents');
  const file = device.createFile({ name: 'Notes.txt', type: 'text/plain' });
  services.pickers.pickDocument.mockResolvedValue(file);

  await startUpload(user);

  await waitFor(() =>
    expect(services.files.deleteFile).toHaveBeenCalledWith(file.uri),
  );
});

test('refuses a file over 20 MB without sending it', async () => {
  const { user, api, services, device } = await renderScreen('Documents');
  const size = api.catalog.limits.documentBytes + 1;
  services.pickers.pickDocument.mockResolvedValue(
    device.createFile({ name: 'Atlas.pdf', type: 'application/pdf', size }),
  );

  await startUpload(user);

  expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(api.requests).not.toContainEqual(
    expect.objectContaining({ method: 'POST', path: '/documents' }),
  );
});

test('offers no Retry for an unsupported file', async () => {
  const { user, api } = await renderScreen('Documents');
  api.failRequests('POST /documents', {
    status: 415,
    code: 'unsupported_format',
  });

  await startUpload(user);

  expect(
    await screen.findByText(/isn't supported. Save it as PDF/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('starts no upload when the picker is dismissed', async () => {
  const { user, services } = await renderScreen('Documents');
  services.pickers.pickDocument.mockResolvedValue(null);

  await startUpload(user);

  expect(screen.queryByText('Your documents')).not.toBeOnTheScreen();
});

test('reports a file that the picker cannot open', async () => {
  const { user, services } = await renderScreen('Documents');
  services.pickers.pickDocument.mockRejectedValue(
    new ServiceError('file_unreadable'),
  );

  await startUpload(user);

  expect(await screen.findByText(/couldn't be opened/)).toBeOnTheScreen();
});

test('announces an upload that finishes after the screen has closed', async () => {
  const { user, api } = await renderScreen('Documents');
  const resumeUpload = api.pauseRequests('POST /documents');
  await startUpload(user);
  await user.press(await findButton('Back'));

  resumeUpload();

  expect(await screen.findByText(/is in Documents/)).toBeOnTheScreen();
});
