import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../utils/formatNumber';
import { BilingualText } from '../common/BilingualText';

/** A large number followed by its `caption`, such as "1,240 credits left". */
export const CreditAmount = ({ amount, caption, isOnHero = false }) => (
  <View style={styles.row}>
    <BilingualText
      role="none"
      variant={isOnHero ? 'display' : 'title'}
      color={isOnHero ? 'onHero' : 'text'}
    >
      {formatNumber(amount)}
    </BilingualText>
    <BilingualText
      variant="small"
      color={isOnHero ? 'onHeroMuted' : 'textMuted'}
      style={styles.caption}
    >
      {caption}
    </BilingualText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  caption: { flexShrink: 1 },
});
