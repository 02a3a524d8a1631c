import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';
import { ListGroup } from '../common/ListGroup';
import { LoadingState } from '../common/LoadingState';
import { VoiceRow } from './VoiceRow';

/**
 * `selection` is the result of `useVoices`. With `onOptionsPress(voice, event)`,
 * each cloned voice has a menu button.
 */
export const VoiceList = ({ selection, onSelect, onOptionsPress }) => {
  const { t } = useTranslation('voice');
  const { haptics } = useServices();
  const openUpgradeSheet = useUpgradeSheet();
  const { voices, selectedVoice, error, refetch } = selection;

  const handlePress = voice => {
    if (voice.isLocked) {
      openUpgradeSheet('cloning');
    } else {
      haptics.trigger('selection');
      onSelect(voice.id);
    }
  };

  if (!selectedVoice) {
    return (
      <LoadingState
        rowCount={2}
        errorTitle={t('voices.loadFailed')}
        error={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <ListGroup role="radiogroup" aria-label={t('voices.title')}>
      {voices.map(voice => (
        <VoiceRow
          key={voice.id}
          voice={voice}
          isSelected={voice.id === selectedVoice.id}
          onPress={() => handlePress(voice)}
          onOptionsPress={
            onOptionsPress && voice.kind === 'cloned'
              ? event => onOptionsPress(voice, event)
              : undefined
          }
        />
      ))}
    </ListGroup>
  );
};
