import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ErrorAlert } from '../common/ErrorAlert';
import { InlineAlert } from '../common/InlineAlert';

const SECONDS_PER_MINUTE = 60;
const RATE_LIMIT_WINDOW_SECONDS = 3600;

export const CodeRequestError = ({ error }) => {
  const { t } = useTranslation('signIn');

  if (error?.code !== 'rate_limited') {
    return <ErrorAlert error={error} />;
  }
  const waitSeconds = error.retryAfterSeconds ?? RATE_LIMIT_WINDOW_SECONDS;

  return (
    <InlineAlert
      tint="warning"
      icon={Clock}
      title={t('rateLimit.title')}
      description={t('rateLimit.description', {
        count: Math.ceil(waitSeconds / SECONDS_PER_MINUTE),
      })}
    />
  );
};
