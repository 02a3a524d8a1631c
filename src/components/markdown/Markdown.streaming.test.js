import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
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
