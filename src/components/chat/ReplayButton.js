import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAudioPlayback } from '../../hooks/useAudioPlayback';
import { Button } from '../common/Button';

/** Plays the stored audio of a Voice Chat reply. */
export const ReplayButton = ({ url }) => {
  const { t } = useTranslation('chat');
  const { status, togglePlayback } = useAudioPlayback(url);
  const isPlaying = status === 'playing';

  return (
    <Button
      variant="soft"
      size="small"
      icon={isPlaying ? Pause : Play}
      isIconFilled
      label={t(isPlaying ? 'reply.pause' : 'reply.listen')}
      isLoading={status === 'loading'}
      onPress={togglePlayback}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
