import { buildLedgerRows } from './ledgerRows';

const buildImageEntry = at => ({ reason: 'image', delta: -5, at });

test('merges the images of one request into one row', () => {
  const entries = Array(4).fill(buildImageEntry('2027-02-12T09:12:00'));

  expect(buildLedgerRows(entries)).toMatchObject([
    { delta: -20, entryCount: 4 },
  ]);
});

test('keeps the images of separate requests apart', () => {
  const entries = ['2027-02-12T09:12:01', '2027-02-12T09:12:00'].map(
    buildImageEntry,
  );

  expect(buildLedgerRows(entries)).toMatchObject([
    { delta: -5 },
    { delta: -5 },
  ]);
});

test('marks the first and last row of each local day', () => {
  const entries = [
    '2027-02-12T09:00:00',
    '2027-02-12T00:00:00',
    '2027-02-11T23:59:00',
  ].map(buildImageEntry);

  expect(buildLedgerRows(entries)).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});
