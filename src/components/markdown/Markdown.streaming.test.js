import { screen } from '@testing-library/react-native';
import { SeededRandom } from '../../../bench/support/SeededRandom';
import { generateMarkdown } from '../../../dev/testing/generateMarkdown';
import { renderComponent } from '../../../dev/testing/renderComponent';
import * as textRuns from '../common/textRuns';
import { Markdown } from './Markdown';
import * as inlineRenderer from './renderInlineTokens';

const buildParagraph = number =>
  `${number} ${'یہ جواب کا حصہ ہے '.repeat(12)}`.slice(0, 197) + '۔\n\n';

test('does not render a finished paragraph again during 3,000 deltas', async () => {
  const reply = Array.from({ length: 60 }, (_, index) =>
    buildParagraph(index + 1),
  ).join('');
  const threeParagraphsLength = 600;
  await renderComponent(<Markdown text="" isStreaming />);
  const renderLine = jest.spyOn(inlineRenderer, 'renderInlineTokens');

  for (let length = 4; length <= reply.length; length += 4) {
    if (length === threeParagraphsLength) {
      renderLine.mockClear();
    }
    await screen.rerender(
      <Markdown text={reply.slice(0, length)} isStreaming />,
    );
  }

  const renderedNumbers = renderLine.mock.calls.map(([tokens]) =>
    tokens[0].text.match(/^\d+ /)?.[0].trim(),
  );
  expect(reply).toHaveLength(12_000);
  expect(renderedNumbers).toContain('60');
  expect(renderedNumbers).not.toContain('1');
  expect(renderedNumbers.length).toBeLessThan(3000);
});

test.each([
  ['paragraph', `${'Finished\n'.repeat(20)}Op`],
  ['quote', `${'> Finished\n'.repeat(20)}> Op`],
  ['table', `| Name |\n|---|\n${'| Finished |\n'.repeat(20)}| Op`],
])('renders only the last line of a %s on a delta', async (_, text) => {
  await renderComponent(<Markdown text={text} isStreaming />);
  const renderLine = jest
    .spyOn(inlineRenderer, 'renderInlineTokens')
    .mockClear();

  await screen.rerender(<Markdown text={`${text}en`} isStreaming />);

  const renderedTexts = renderLine.mock.calls.map(([tokens]) => tokens[0].text);
  expect(renderedTexts).toEqual(['Open']);
});

test('renders only the last line of a code block on a delta', async () => {
  const text = `~~~\n${'Finished\n'.repeat(20)}Op`;
  await renderComponent(<Markdown text={text} isStreaming />);
  const renderText = jest.spyOn(textRuns, 'renderTextRuns');

  await screen.rerender(<Markdown text={`${text}en`} isStreaming />);

  expect(renderText.mock.calls.map(([children]) => children)).toEqual([
    'Code',
    'Copy',
    'Open',
  ]);
});

/** Leaves out event handlers and the pulsing dot, which differ between two mounts. */
const serializeScreen = () =>
  JSON.stringify(
    screen.toJSON(),
    (key, value) => (value?.props?.role === 'progressbar' ? 'dot' : value),
    1,
  );

async function streamText(text, deltaLength) {
  await renderComponent(<Markdown text="" isStreaming />);
  for (let length = 0; length < text.length; length += deltaLength) {
    await screen.rerender(
      <Markdown text={text.slice(0, length + deltaLength)} isStreaming />,
    );
  }
}

test.each([
  ['widens a column', `| A |\n|---|\n${'| 1 |\n'.repeat(20)}| A wider cell |`],
  [
    'turns a list right-to-left',
    `${'- Tea\n'.repeat(20)}${'- چائے\n'.repeat(20)}`,
  ],
  ['adds Urdu to code', `~~~\n${'total = 1\n'.repeat(20)}# سلام`],
  ['underlines a quote', `${'> Title\n'.repeat(20)}> ===`],
])('updates the earlier lines when a later one %s', async (_, text) => {
  await streamText(text, 5);
  const streamedScreen = serializeScreen();

  await screen.rerender(<Markdown key="whole" text={text} isStreaming />);

  expect(streamedScreen).toBe(serializeScreen());
});

test.each([
  ['a heading of several lines', 'One\nTwo\nThree\n---\nEnd'],
  ...[1, 2, 3, 4, 5].map(seed => [
    `the reply of seed ${seed}`,
    generateMarkdown(new SeededRandom(seed)),
  ]),
])('renders %s the same after streaming as at once', async (_, text) => {
  await streamText(text, 20);
  await screen.rerender(<Markdown text={text} />);
  const streamedScreen = serializeScreen();

  await screen.rerender(<Markdown key="whole" text={text} />);

  expect(streamedScreen).toBe(serializeScreen());
});

test.each([
  ['bold text', 'Stay in **Karim', 'Stay in Karim'],
  ['a closing marker', 'Stay in **Karimabad*', 'Stay in Karimabad'],
  ['a link', 'See [the map](https://exa', 'See the map'],
])(
  'hides the syntax of %s that is half written',
  async (_, text, expectedText) => {
    await renderComponent(<Markdown text={text} isStreaming />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
