import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';

import { PermissionDeniedState } from '../../components/common/PermissionDeniedState';
import { Screen } from '../../components/common/Screen';
import { CatalogGate } from '../../components/common/CatalogGate';
import { usePermission } from '../../hooks/usePermission';
import { VoiceSession } from './VoiceSession';

const VoiceChatScreen = ({ route }) => {
  const { t } = useTranslation('voice');

  return (
    <CatalogGate
      title={t('chat.title')}
      feature="voice"
      capabilities={['transcription', 'speech']}
      renderScreen={({ catalog }) => (
        <MicrophoneGate
          catalog={catalog}
          conversationId={route.params?.conversationId}
        />
      )}
    />
  );
};

/** Requests the microphone on entry, because a prompt would cancel a held button. */
const MicrophoneGate = ({ catalog, conversationId }) => {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const { status, requestPermission } = usePermission('microphone');

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  if (status === 'denied' || status === 'unavailable') {
    return (
      <Screen title={t('chat.title')}>
        <PermissionDeniedState
          permission="microphone"
          fallbackAction={{
            icon: Keyboard,
            label: t('chat.typeInstead'),
            onPress: () => navigation.replace('Chat', { conversationId }),
          }}
        />
      </Screen>
    );
  }
  return (
    <VoiceSession
      catalog={catalog}
      initialConversationId={conversationId}
      hasPermission={status === 'granted'}
    />
  );
};

export default VoiceChatScreen;
