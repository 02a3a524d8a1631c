import { useTranslation } from 'react-i18next';
import { useNotices } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';

export const useCopyText = () => {
  const { t } = useTranslation('common');
  const { clipboard } = useServices();
  const { showToast } = useNotices();

  return text => {
    clipboard.copyText(text);
    showToast(t('copied'));
  };
};
