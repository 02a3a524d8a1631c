import Copy from 'lucide-react-native/icons/copy';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { useChatActions } from './ChatActionsContext';

/** The menu items that every message has. `getText` runs only when one is pressed. */
export const useTextMenuItems = getText => {
  const { t } = useTranslation('chat');
  const { selectText } = useChatActions();
  const copyText = useCopyText();

  return {
    copyItem: {
      label: t('common:copy'),
      icon: Copy,
      onPress: () => copyText(getText()),
    },
    selectItem: {
      label: t('message.selectText'),
      icon: TextCursorInput,
      onPress: () => selectText(getText()),
    },
  };
};
