import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BilingualText } from './BilingualText';
import { Icon } from './Icon';

export const FieldError = ({ message }) => {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} size={16} color="danger" />
      <BilingualText variant="small" color="danger" style={styles.message}>
        {message}
      </BilingualText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
