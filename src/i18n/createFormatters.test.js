import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const english = createFormatters(createI18n('en').t);
const urdu = createFormatters(createI18n('ur').t);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-18T10:00') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['formatTime', '2027-02-18T00:05', '12:05 am', 'رات 12:05'],
  ['formatTime', '2027-02-18T12:00', '12:00 pm', 'دوپہر 12:00'],
  ['formatDate', '2027-03-01T09:00', '1 March', 'یکم مارچ'],
  ['formatDate', '2026-12-25T09:00', '25 December 2026', '25 دسمبر 2026'],
  [
    'formatDateTime',
    '2027-02-12T18:40',
    '12 February, 6:40 pm',
    '12 فروری، شام 6:40',
  ],
  ['formatDayHeading', '2027-02-18T00:00', 'Today', 'آج'],
  ['formatRelativeDate', '2027-02-18T09:12', '9:12 am', 'صبح 9:12'],
  ['formatRelativeDate', '2027-02-17T23:59', 'Yesterday', 'کل'],
  ['formatRelativeDate', '2027-02-12T09:00', 'Fri', 'جمعہ'],
  ['formatRelativeDate', '2027-02-11T09:00', '11 February', '11 فروری'],
])(
  '%s formats %s as "%s"',
  (formatterName, value, expectedEnglish, expectedUrdu) => {
    expect(english[formatterName](value)).toBe(expectedEnglish);
    expect(urdu[formatterName](value)).toBe(expectedUrdu);
  },
);

test('joins Urdu metadata with a comma and skips missing parts', () => {
  expect(urdu.joinMetadata(['تصویر', null, 'کل'])).toBe('تصویر، کل');
});
