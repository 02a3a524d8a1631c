import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

/** At large text sizes, `email` takes the width of the avatar and the badge. */
export const MemberRow = ({ email, tint, badgeLabel, ...rowProps }) => {
  const { isLargeText } = useTheme();

  return (
    <ListRow
      {...rowProps}
      leading={!isLargeText && <Avatar email={email} tint={tint} />}
      title={email}
      titleLineCount={1}
      value={
        badgeLabel && (
          <Badge
            label={badgeLabel}
            style={isLargeText && styles.stackedBadge}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({ stackedBadge: { alignSelf: 'flex-start' } });
