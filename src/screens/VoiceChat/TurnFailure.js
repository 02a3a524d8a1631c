import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { InlineAlert } from '../../components/common/InlineAlert';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { isDisplayableError } from '../../utils/isDisplayableError';

/** The codes with their own text under `chat.failures`. */
const ALERT_PROPS_BY_CODE = {
  no_speech: { tint: 'warning', icon: MicOff },
  recording_too_short: { tint: 'warning', icon: MicOff },
  reply_blocked: { tint: 'warning', icon: ShieldAlert },
  reply_failed: { tint: 'danger' },
  speech_failed: { tint: 'warning', icon: VolumeOff },
};

export const TurnFailure = ({ failure, onRetry }) => {
  const { t } = useTranslation('voice');
  const getErrorMessage = useErrorMessage();

  if (!isDisplayableError(failure?.error)) {
    return null;
  }
  const { code } = failure.error;
  const alertProps =
    code in ALERT_PROPS_BY_CODE
      ? {
          ...ALERT_PROPS_BY_CODE[code],
          title: t(`chat.failures.${code}.title`),
          description: t(`chat.failures.${code}.description`),
        }
      : { title: getErrorMessage(failure.error) };

  return (
    <InlineAlert {...alertProps}>
      {failure.retrySubmission && (
        <Button
          variant="secondary"
          size="small"
          icon={RotateCw}
          label={t('common:retry')}
          onPress={onRetry}
        />
      )}
    </InlineAlert>
  );
};
