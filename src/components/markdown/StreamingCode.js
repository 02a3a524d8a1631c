import { memo } from 'react';
import { TEXT_VARIANTS } from '../../theme/typography';
import { containsUrdu } from '../../utils/script';
import { BilingualText } from '../common/BilingualText';
import { renderInChunks } from './renderInChunks';

/**
 * Code that is still growing. Highlighting it, or laying it out as one text,
 * would read all of `code` on each delta, so each line is a plain text.
 */
export const StreamingCode = ({ code }) => {
  // The finished block is one text, so all of its lines have the same height.
  const metrics = TEXT_VARIANTS.code[containsUrdu(code) ? 'urdu' : 'latin'];

  const renderLine = (line, index) => (
    <CodeLine key={index} line={line} metrics={metrics} />
  );

  return renderInChunks(code.split('\n'), renderLine, [metrics]);
};

/** An empty text has no height, so a blank line is a space. */
const CodeLine = memo(({ line, metrics }) => (
  <BilingualText variant="code" style={metrics}>
    {line || ' '}
  </BilingualText>
));
