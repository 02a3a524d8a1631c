import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export const SettingsRow = ({
  icon,
  isIconMirrored = false,
  isDestructive = false,
  hasChevron = true,
  ...rowProps
}) => (
  <ListRow
    {...rowProps}
    leading={
      <IconTile
        icon={icon}
        tint={isDestructive ? 'danger' : 'neutral'}
        size={32}
        isMirrored={isIconMirrored}
      />
    }
    hasChevron={hasChevron}
    isDestructive={isDestructive}
  />
);
