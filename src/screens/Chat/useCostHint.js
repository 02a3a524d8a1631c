import { useTranslation } from 'react-i18next';
import { useGetCatalogQuery } from '../../api/catalogApi';

/** Returns the composer's hint when the next message costs more than an ordinary one. */
export const useCostHint = ({ conversation, hasAttachment }) => {
  const { t } = useTranslation('chat');
  const { data: catalog } = useGetCatalogQuery();
  if (!catalog) {
    return undefined;
  }
  const { attachmentMessage, chatMessage } = catalog.costs;
  const cost = hasAttachment
    ? attachmentMessage
    : conversation?.nextMessageCost ?? chatMessage;

  return cost > chatMessage ? t('questionCost', { count: cost }) : undefined;
};
