import { useTranslation } from 'react-i18next';

import { CatalogGate } from '../../components/common/CatalogGate';
import { CloneVoiceForm } from './CloneVoiceForm';

const CloneVoiceScreen = () => {
  const { t } = useTranslation('voice');

  return (
    <CatalogGate
      title={t('clone.title')}
      feature="voice"
      capabilities={['cloning']}
      renderScreen={props => <CloneVoiceForm {...props} />}
    />
  );
};

export default CloneVoiceScreen;
