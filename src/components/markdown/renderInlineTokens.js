import { memo } from 'react';
import { getLeafText } from '../../utils/markdown/plainText';
import { TextSpan } from '../common/TextSpan';
import { InlineCitation } from './InlineCitation';
import { InlineLink } from './InlineLink';

const SPAN_PROPS = {
  strong: { weight: 'semibold' },
  em: { isItalic: true },
  del: { color: 'textMuted', style: { textDecorationLine: 'line-through' } },
  codespan: { isCode: true },
};

/** `children` derive from `token`, whose source is therefore all that needs comparing. */
const FormattedSpan = memo(
  ({ token, children }) => (
    <TextSpan {...SPAN_PROPS[token.type]}>{children}</TextSpan>
  ),
  (previous, next) => previous.token.raw === next.token.raw,
);

/** Returns the children of a BilingualText for marked's inline `tokens`. */
export function renderInlineTokens(tokens) {
  return tokens.map((token, index) => {
    const content = token.tokens
      ? renderInlineTokens(token.tokens)
      : getLeafText(token);

    if (token.type === 'citation') {
      return <InlineCitation key={index} token={token} />;
    }
    // Loading an image would send its URL, which the model wrote, to another host.
    if (token.type === 'link' || token.type === 'image') {
      return (
        <InlineLink key={index} url={token.href}>
          {token.text ? content : token.href}
        </InlineLink>
      );
    }
    if (SPAN_PROPS[token.type]) {
      return (
        <FormattedSpan key={index} token={token}>
          {content}
        </FormattedSpan>
      );
    }
    return content;
  });
}
