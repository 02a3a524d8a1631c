import { Trans } from 'react-i18next';
import { Linking } from 'react-native';

import { LEGAL_URLS } from '../../config/legal';
import { useNotices } from '../../context/NoticeContext';
import { BilingualText } from '../common/BilingualText';
import { TextSpan } from '../common/TextSpan';

export const LegalNotice = () => {
  if (!LEGAL_URLS.terms || !LEGAL_URLS.privacyPolicy) {
    return null;
  }
  return (
    <Trans
      i18nKey="signIn:legalNotice"
      components={{
        terms: <LegalLink url={LEGAL_URLS.terms} />,
        privacy: <LegalLink url={LEGAL_URLS.privacyPolicy} />,
      }}
      parent={BilingualText}
      variant="caption"
      color="textMuted"
      align="center"
    />
  );
};

const LegalLink = ({ url, children }) => {
  const { showErrorToast } = useNotices();

  return (
    <TextSpan
      role="link"
      weight="semibold"
      color="primary"
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
    >
      {children}
    </TextSpan>
  );
};
