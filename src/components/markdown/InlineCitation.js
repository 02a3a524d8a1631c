import { createContext, useContext } from 'react';
import { TextSpan } from '../common/TextSpan';

export const CitationRendererContext = createContext(undefined);

/** Outside a document chat, `[1]` is ordinary text. */
export const InlineCitation = ({ token }) => {
  const renderCitation = useContext(CitationRendererContext);

  return renderCitation ? (
    renderCitation(token)
  ) : (
    <TextSpan>{token.raw}</TextSpan>
  );
};
