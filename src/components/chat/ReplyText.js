import { useCallback } from 'react';
import { useReplyText } from '../../hooks/useReplyText';
import { TextSpan } from '../common/TextSpan';
import { Markdown } from '../markdown/Markdown';
import { CitationChip } from './CitationChip';

/** The only component above Markdown that renders on a delta. */
export const ReplyText = ({ reply, hasDocument, onCitationPress }) => {
  const text = useReplyText(reply);
  const { citations } = reply;
  const isStreaming = reply.status === 'streaming';

  const renderCitation = useCallback(
    token => {
      const chips = citations
        .filter(({ citationIndex }) =>
          token.citationIndexes.includes(citationIndex),
        )
        .map(citation => (
          <CitationChip
            key={citation.citationIndex}
            citation={citation}
            onPress={onCitationPress}
          />
        ));
      if (chips.length > 0) {
        return chips;
      }
      // Citations arrive with the end of the reply.
      return hasDocument && isStreaming ? null : (
        <TextSpan>{token.raw}</TextSpan>
      );
    },
    [citations, hasDocument, isStreaming, onCitationPress],
  );

  return (
    <Markdown
      text={text}
      isStreaming={isStreaming}
      renderCitation={renderCitation}
    />
  );
};
