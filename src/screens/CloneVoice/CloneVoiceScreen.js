import { useTranslation } from 'react-i18next';

import { VoiceCapabilityGate } from '../../components/voice/VoiceCapabilityGate';
import { CloneVoiceForm } from './CloneVoiceForm';

const CloneVoiceScreen = () => {
  const { t } = useTranslation('voice');

  return (
    <VoiceCapabilityGate
      title={t('clone.title')}
      capabilities={['cloning']}
      renderScreen={props => <CloneVoiceForm {...props} />}
    />
  );
};

export default CloneVoiceScreen;
