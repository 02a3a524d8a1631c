import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getLayoutDirection } from '../../../dev/testing/queries';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { setFontScale } from '../../../dev/testing/setFontScale';
import { NavigationProvider } from '../../navigation/NavigationProvider';
import { BilingualText } from './BilingualText';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { Paragraph } from './Paragraph';
import { ScreenHeader } from './ScreenHeader';
import { TextSpan } from './TextSpan';

const getStyle = element => StyleSheet.flatten(element.props.style) ?? {};

function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

describe.each(['en', 'ur'])('direction under the "%s" UI', language => {
  test.each([
    ['PDF کا خلاصہ بنا دیں۔', 'rtl'],
    ['کل WhatsApp پر رسید بھیج دینا۔', 'rtl'],
    ['شکریہ means thank you in Urdu.', 'ltr'],
    ['Is it ready?', 'ltr'],
  ])('lays out "%s" as %s', async (text, expectedDirection) => {
    await renderComponent(<Paragraph testID="text">{text}</Paragraph>, {
      language,
    });

    const paragraph = screen.getByTestId('text');
    expect(paragraph).toHaveStyle({
      writingDirection: expectedDirection,
      textAlign: 'start',
    });
    expect(getLayoutDirection(paragraph)).toBe(expectedDirection);
  });
});

test('keeps an Urdu title at the start edge of the English UI', async () => {
  await renderComponent(<BilingualText>فری لانسنگ</BilingualText>);

  const title = screen.getByText('فری لانسنگ');
  expect(title).toHaveStyle({ writingDirection: 'rtl' });
  expect(getLayoutDirection(title)).toBe('ltr');
});

test('marks each Urdu line that starts with an English word', async () => {
  await renderComponent(
    <BilingualText testID="text">{'PDF کا خلاصہ\nTXT کا ترجمہ'}</BilingualText>,
  );

  expect(screen.getByTestId('text')).toHaveTextContent(
    '\u200FPDF کا خلاصہ \u200FTXT کا ترجمہ',
  );
});

test('isolates a formula inside Urdu', async () => {
  await renderComponent(
    <BilingualText testID="text">جواب 7 - 2 = 5 ہے۔</BilingualText>,
  );

  expect(screen.getByTestId('text')).toHaveTextContent(
    'جواب \u20667 - 2 = 5\u2069 ہے۔',
  );
});

test('isolates inline code inside Urdu', async () => {
  await renderComponent(
    <BilingualText>
      پھر <TextSpan isCode>./run.sh</TextSpan> چلائیں
    </BilingualText>,
  );

  expect(screen.getByText('\u2066./run.sh\u2069')).toHaveStyle({
    fontFamily: 'JetBrainsMono-Regular',
  });
});

describe('fonts', () => {
  test('sets an English word inside Urdu in Inter', async () => {
    await renderComponent(<BilingualText>کل WhatsApp پر بھیجیں</BilingualText>);

    expect(screen.getByText('WhatsApp')).toHaveStyle({
      fontFamily: 'Inter-Regular',
    });
  });

  test('sets an Urdu word inside English in Nastaliq', async () => {
    await renderComponent(<BilingualText>Say شکریہ to her</BilingualText>);

    expect(screen.getByText('شکریہ')).toHaveStyle({
      fontFamily: 'NotoNastaliqUrdu-Regular',
    });
  });

  test('combines the formats of nested spans', async () => {
    await renderComponent(
      <BilingualText>
        <TextSpan weight="semibold">
          Save <TextSpan isItalic>first</TextSpan>
        </TextSpan>
      </BilingualText>,
    );

    expect(screen.getByText('first')).toHaveStyle({
      fontFamily: 'Inter-SemiBoldItalic',
    });
  });

  test('neither slants nor underlines Nastaliq', async () => {
    await renderComponent(
      <BilingualText>
        یہ{' '}
        <TextSpan isItalic isUnderlined>
          دیکھیں
        </TextSpan>
      </BilingualText>,
    );

    expect(getStyle(screen.getByText('دیکھیں'))).toEqual({
      fontFamily: 'NotoNastaliqUrdu-Regular',
    });
  });
});

describe.each([1, 2])('Nastaliq at font scale %d', fontScale => {
  const TALL_TEXT = 'صحیح نتیجہ پیچھے لکھیے';

  beforeEach(() => setFontScale(fontScale));

  test.each(['گیلری', 'گفتگو', 'کیمرا'])(
    'pads the start of "%s" by 0.6 em without moving it',
    async label => {
      await renderComponent(
        <BilingualText variant="label">{label}</BilingualText>,
      );

      const { fontSize, paddingHorizontal, marginHorizontal } = getStyle(
        screen.getByText(label),
      );
      expect(paddingHorizontal).toBeGreaterThanOrEqual(
        0.6 * fontSize * fontScale,
      );
      expect(marginHorizontal).toBe(-paddingHorizontal);
    },
  );

  test.each([
    ['a button', <Button label={TALL_TEXT} />],
    [
      'a header',
      <NavigationProvider>
        <ScreenHeader title={TALL_TEXT} />
      </NavigationProvider>,
    ],
    ['a two-line row', <ListRow title="ترتیبات" subtitle={TALL_TEXT} />],
  ])(
    'has vertical padding and no fixed height in %s',
    async (_description, element) => {
      await renderComponent(element, { language: 'ur' });

      const text = screen.getByText(TALL_TEXT);
      const { fontSize, paddingVertical } = getStyle(text);
      expect(paddingVertical).toBeGreaterThanOrEqual(
        0.8 * fontSize * fontScale,
      );
      expect(
        listAncestors(text)
          .map(getStyle)
          .filter(style => style.height || style.maxHeight),
      ).toEqual([]);
    },
  );
});
