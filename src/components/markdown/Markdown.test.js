import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { FONT_FAMILIES } from '../../theme/typography';
import { isolateLtr } from '../../utils/script';
import { Markdown } from './Markdown';

const CODE_STYLE = { fontFamily: FONT_FAMILIES.code };
const URDU_LIST = [
  '1. پہلے فائل کھولیں',
  '2. پھر `./run.sh` چلائیں',
  '   ```',
  '   total = price * 2;',
  '   ```',
].join('\n');
const URDU_TABLE =
  '| چیز | ماڈل | قیمت |\n|---|---|--:|\n| پنکھا | FX-20 | 4,500 |';

const renderMarkdown = text => renderComponent(<Markdown text={text} />);

function getLayoutDirection(text) {
  let element = screen.getByText(text);
  while (!element.props.dir) {
    element = element.parent;
  }
  return element.props.dir;
}

describe('direction', () => {
  test.each([
    ['PDF کا خلاصہ بنا دیں۔', /خلاصہ/, 'rtl'],
    ['شکریہ means thank you in Urdu.', /thank you/, 'ltr'],
    ['`npm run build now` چلائیں https://example.com', /چلائیں/, 'rtl'],
  ])(
    'of "%s" follows most of its words',
    async (text, pattern, expectedDirection) => {
      await renderMarkdown(text);

      expect(getLayoutDirection(pattern)).toBe(expectedDirection);
    },
  );

  test('differs between a verse and its translation on the next line', async () => {
    await renderMarkdown('ہزاروں خواہشیں ایسی\nThousands of desires');

    expect(getLayoutDirection(/خواہشیں/)).toBe('rtl');
    expect(getLayoutDirection(/desires/)).toBe('ltr');
  });

  test('isolates a formula in Urdu text', async () => {
    await renderMarkdown('جواب 7 - 2 = 5 ہے۔');

    expect(screen.getByText(isolateLtr('7 - 2 = 5'))).toBeOnTheScreen();
  });
});

describe('an Urdu list', () => {
  test('has its markers on the right', async () => {
    await renderMarkdown(URDU_LIST);

    expect(['1', '2'].map(getLayoutDirection)).toEqual(['rtl', 'rtl']);
  });

  test('keeps the marker of an English item on the right', async () => {
    await renderMarkdown('1. Upwork\n2. اپنی دکان\n3. آن لائن تدریس\n');

    expect(getLayoutDirection('1')).toBe('rtl');
  });

  test('isolates inline code', async () => {
    await renderMarkdown(URDU_LIST);

    expect(screen.getByText(isolateLtr('./run.sh'))).toHaveStyle(CODE_STYLE);
  });

  test('keeps a nested code block left-to-right', async () => {
    await renderMarkdown(URDU_LIST);

    expect(getLayoutDirection('total = price * 2;')).toBe('ltr');
  });

  test('accepts Urdu digits as markers', async () => {
    await renderMarkdown('۳۔ چائے\n۴۔ چینی');

    expect(screen.getByText('4')).toBeOnTheScreen();
  });
});

describe('a table', () => {
  test('has one direction', async () => {
    await renderMarkdown(URDU_TABLE);

    expect(['ماڈل', 'FX-20', '4,500'].map(getLayoutDirection)).toEqual([
      'rtl',
      'rtl',
      'rtl',
    ]);
  });

  test.each([
    ['ماڈل', 'FX-20', 'start'],
    ['قیمت', '4,500', 'end'],
  ])(
    'aligns the column %s with its header',
    async (header, cell, textAlign) => {
      await renderMarkdown(URDU_TABLE);

      expect(screen.getByText(header)).toHaveStyle({ textAlign });
      expect(screen.getByText(cell)).toHaveStyle({ textAlign });
      expect(screen.getByText(cell).parent).toHaveStyle(
        screen.getByText(header).parent.props.style,
      );
    },
  );
});

describe('a code block', () => {
  const PYTHON_BLOCK = '```python\nif a < b: pass\n```';

  test('highlights keywords without changing the text', async () => {
    await renderMarkdown(PYTHON_BLOCK);

    expect(screen.getByText('pass')).toHaveStyle({ color: '#1560D4' });
    expect(screen.getByText('if a < b: pass')).toBeOnTheScreen();
  });

  test('can be copied', async () => {
    const { services } = await renderMarkdown(PYTHON_BLOCK);

    await userEvent.press(screen.getByRole('button', { name: 'Copy code' }));

    expect(services.clipboard.copyText).toHaveBeenCalledWith('if a < b: pass');
  });
});

describe('LaTeX', () => {
  test.each([
    'So $a_1 * b_1$ holds',
    'So \\(a_1 * b_1\\) holds',
    '$$a_1 * b_1$$',
    'So\n\\[\na_1 * b_1\n\\]',
  ])('in %j is shown as code', async text => {
    await renderMarkdown(text);

    expect(screen.getByText('a_1 * b_1')).toHaveStyle(CODE_STYLE);
  });

  test.each(['It costs $5 and $10', 'From $5-$10', 'Pay $5, or 10$ later'])(
    'is not found in the prices of "%s"',
    async text => {
      await renderMarkdown(text);

      expect(screen.getByText(text)).not.toHaveStyle(CODE_STYLE);
    },
  );
});

test.each([
  ['[2]', [2]],
  ['[1, 3]', [1, 3]],
  ['[۱،۲]', [1, 2]],
])('reads the citation marker %s', async (marker, citationIndexes) => {
  const renderCitation = jest.fn(() => null);

  await renderComponent(
    <Markdown text={`Sixty days. ${marker}`} renderCitation={renderCitation} />,
  );

  expect(renderCitation).toHaveBeenCalledWith(
    expect.objectContaining({ citationIndexes }),
  );
});

describe('untrusted content', () => {
  test.each([
    'https://example.com',
    'http://example.com',
    'mailto:a@example.com',
  ])('opens a link to %s', async url => {
    Linking.openURL.mockResolvedValue(true);
    await renderMarkdown(`[Details](${url})`);

    await userEvent.press(screen.getByRole('link', { name: 'Details' }));

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });

  test.each(['tel:123', 'file:///notes.txt', 'intent://pay', '/account'])(
    'shows a link to %s as text',
    async url => {
      await renderMarkdown(`[Details](${url})`);

      expect(screen.getByText('Details')).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    },
  );

  test('offers a remote image as a link without loading it', async () => {
    await renderMarkdown('![Chart](https://example.com/chart.png)');

    expect(screen.getByRole('link', { name: 'Chart' })).toBeOnTheScreen();
    expect(screen.root.queryAll(({ type }) => type === 'Image')).toEqual([]);
  });

  test('shows HTML as text', async () => {
    await renderMarkdown('<img src="chart.png">');

    expect(screen.getByText('<img src="chart.png">')).toBeOnTheScreen();
  });
});
