import { getProseText } from '../../utils/markdown/plainText';
import { detectScript } from '../../utils/script';
import { BilingualText } from '../common/BilingualText';
import { Paragraph } from '../common/Paragraph';
import { renderInlineTokens } from './renderInlineTokens';
import { StreamingDot } from './StreamingDot';

/**
 * A paragraph, a heading, or HTML shown as text. Each line has its own script,
 * as in a verse followed by its translation. Lines inside a list or a quote
 * stay aligned with its marker.
 */
export const TextBlock = ({ token, script, isStreaming, isTopLevel }) => {
  const Line = isTopLevel ? Paragraph : BilingualText;
  const lines = splitLines(
    token.tokens ?? [{ ...token, text: token.text.trim() }],
  );
  const headingProps = token.type === 'heading' && {
    role: 'heading',
    variant: token.depth === 1 ? 'title' : 'heading',
  };

  return lines.map((tokens, index) => (
    <Line
      key={index}
      script={detectScript(getProseText(tokens), script)}
      {...headingProps}
    >
      {renderInlineTokens(tokens)}
      {isStreaming && index === lines.length - 1 && <StreamingDot isInline />}
    </Line>
  ));
};

function splitLines(tokens) {
  const lines = [[]];
  for (const token of tokens) {
    if (token.type === 'br') {
      lines.push([]);
    } else {
      lines.at(-1).push(token);
    }
  }
  return lines;
}
