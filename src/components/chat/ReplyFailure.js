import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { InlineAlert } from '../common/InlineAlert';
import { useChatActions } from './ChatActionsContext';

const FAILURES = {
  failed: { tint: 'danger', icon: CircleAlert, isRetryable: true },
  stopped: { tint: 'neutral', icon: CircleStop, isRetryable: true },
  blocked: { tint: 'warning', icon: ShieldAlert, isRetryable: false },
  tooLong: { tint: 'warning', icon: CircleAlert, isRetryable: false },
};

/** A reply that ended without text, and was therefore refunded. */
export const ReplyFailure = ({ reply }) => {
  const { t } = useTranslation('chat');
  const { isBusy, regenerateReply } = useChatActions();
  const kind =
    reply.errorCode === 'message_too_long' ? 'tooLong' : reply.status;
  const { tint, icon, isRetryable } = FAILURES[kind];

  return (
    <InlineAlert
      tint={tint}
      icon={icon}
      title={t(`reply.failures.${kind}.title`)}
      description={t(`reply.failures.${kind}.description`)}
    >
      {isRetryable && (
        <Button
          variant="secondary"
          size="small"
          icon={RotateCw}
          label={t('common:retry')}
          isDisabled={isBusy}
          onPress={() => regenerateReply(reply)}
          style={styles.retryButton}
        />
      )}
    </InlineAlert>
  );
};

const styles = StyleSheet.create({
  retryButton: { alignSelf: 'flex-start', marginVertical: 6 },
});
