import { openFeature, pickFile } from '../support/documents';
import { expect, test } from '../support/fixtures';

const DOCUMENTS_URL = '**/api/documents';
const UPLOAD_FILE = {
  fileName: 'Biology notes.pdf',
  content: Buffer.alloc(8 * 1024 * 1024),
};
const SLOW_UPLOAD_BYTES_PER_SECOND = 150_000;

const buildDocuments = overridesList =>
  overridesList.map((overrides, index) => ({
    id: String(index),
    status: overrides.errorCode ? 'failed' : 'ready',
    pages: 3,
    sizeBytes: 240 * 1024,
    unreadPageNumbers: [],
    ...overrides,
  }));

const MIXED_DOCUMENTS = buildDocuments([
  { fileName: 'Business plan.docx', status: 'processing', pages: 42 },
  { fileName: 'Rental agreement.pdf' },
  { fileName: 'Scanned receipts.pdf', errorCode: 'no_text' },
  { fileName: 'سبق اول.pdf', pages: 12, unreadPageNumbers: [2, 5, 6, 7] },
]);

const FAILED_DOCUMENTS = buildDocuments([
  { fileName: 'Bank statement.pdf', errorCode: 'password_required' },
  {
    fileName: 'Punjab Textbook Board chemistry for class 11, complete.pdf',
    errorCode: 'too_many_pages',
  },
  { fileName: 'دیوان غالب.pdf', errorCode: 'vision_quota_exceeded' },
]);

const serveDocuments = (page, items) =>
  page.route(DOCUMENTS_URL, route =>
    route.request().method() === 'GET'
      ? route.fulfill({ json: { items, nextCursor: null } })
      : route.continue(),
  );

test.beforeEach(({ user, openApp }) => openApp(user));

test('documents loading', async ({ page, t, captureScreen }) => {
  const pendingRoute = new Promise(resolve =>
    page.route(DOCUMENTS_URL, resolve, { times: 1 }),
  );
  await openFeature(page, t, 'documents');
  await expect(
    page.getByRole('progressbar', { name: t('loading') }),
  ).toBeVisible();
  await captureScreen('documents-loading');

  await (await pendingRoute).abort();
  await expect(page.getByText(t('documents:loadError'))).toBeVisible();
  await captureScreen('documents-error');

  await Promise.all([
    page.waitForResponse(DOCUMENTS_URL),
    page.getByRole('button', { name: t('retry') }).click(),
  ]);
  await captureScreen('documents-empty');
});

test('documents statuses', async ({ page, t, device, captureScreen }) => {
  await serveDocuments(page, MIXED_DOCUMENTS);
  await openFeature(page, t, 'documents');
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: SLOW_UPLOAD_BYTES_PER_SECOND,
  });
  await pickFile(page, t('documents:upload.title'), UPLOAD_FILE);
  await expect(
    page.getByRole('progressbar', { name: t('documents:statuses.uploading') }),
  ).toHaveAttribute('aria-valuenow', /\d\d/);
  await captureScreen('documents-filled');

  await page
    .getByRole('button', { name: t('documents:upload.cancel') })
    .click();
  await page.getByText('Rental agreement.pdf').click();
  await expect(page.getByRole('menu')).toBeVisible();
  await captureScreen('documents-menu');

  await page.getByRole('menuitem', { name: t('delete') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('documents-delete');

  await page.getByRole('button', { name: t('cancel') }).click();
  await device.updateControls({ isOffline: true });
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('documents-offline');
});

test('documents failures', async ({ page, t, captureScreen }) => {
  await serveDocuments(page, FAILED_DOCUMENTS);
  await openFeature(page, t, 'documents');
  await pickFile(page, t('documents:upload.title'), UPLOAD_FILE);
  await expect(page.getByRole('button', { name: t('dismiss') })).toBeVisible();
  await captureScreen('documents-failures');
});
