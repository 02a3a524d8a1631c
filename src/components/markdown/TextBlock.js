import { memo } from 'react';
import { getSource, splitLines } from '../../utils/markdown/lines';
import { detectProseScript } from '../../utils/markdown/plainText';
import { BilingualText } from '../common/BilingualText';
import { Paragraph } from '../common/Paragraph';
import { buildPropsComparator } from './buildPropsComparator';
import { renderInChunks } from './renderInChunks';
import { renderInlineTokens } from './renderInlineTokens';
import { StreamingDot } from './StreamingDot';

/**
 * A paragraph, a heading, or HTML shown as text. Each line has its own script,
 * as in a verse followed by its translation. Lines inside a list or a quote
 * stay aligned with its marker.
 */
export const TextBlock = ({ token, script, isStreaming, isTopLevel }) => {
  const lines = splitLines(
    token.tokens ?? [{ ...token, text: token.text.trim() }],
  );

  const renderLine = (tokens, index) => (
    <TextLine
      key={index}
      tokens={tokens}
      blockScript={script}
      headingDepth={token.depth}
      isStreaming={isStreaming && index === lines.length - 1}
      isTopLevel={isTopLevel}
    />
  );

  return renderInChunks(lines, renderLine, [script, token.depth]);
};

const TextLine = memo(
  ({ tokens, blockScript, headingDepth, isStreaming, isTopLevel }) => {
    const Line = isTopLevel ? Paragraph : BilingualText;
    const headingProps = headingDepth && {
      role: 'heading',
      variant: headingDepth === 1 ? 'title' : 'heading',
    };

    return (
      <Line script={detectProseScript(tokens, blockScript)} {...headingProps}>
        {renderInlineTokens(tokens)}
        {isStreaming && <StreamingDot isInline />}
      </Line>
    );
  },
  buildPropsComparator(({ tokens }) => ({ tokens: getSource(tokens) })),
);
