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
      const citation = citations.find(
        ({ citationIndex }) => citationIndex === token.citationIndex,
      );
      if (citation) {
        return <CitationChip citation={citation} onPress={onCitationPress} />;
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
