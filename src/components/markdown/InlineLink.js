import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useNotices } from '../../context/NoticeContext';
import { TextSpan } from '../common/TextSpan';

const ALLOWED_SCHEME = /^(https?|mailto):/i;

/** A link with another scheme could trigger an action in any installed app, so it is only text. */
export const InlineLink = ({ url, children }) => {
  const { t } = useTranslation('chat');
  const { showErrorToast } = useNotices();

  const openLink = () =>
    Linking.openURL(url).catch(() => showErrorToast(t('markdown.linkFailed')));

  return ALLOWED_SCHEME.test(url) ? (
    <TextSpan role="link" color="primary" isUnderlined onPress={openLink}>
      {children}
    </TextSpan>
  ) : (
    <TextSpan>{children}</TextSpan>
  );
};
