import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FEATURE_ICONS } from '../../constants/features';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** The feature of each listed key of the catalog's `costs`, in display order. */
const FEATURES_BY_COST = {
  chatMessage: 'chat',
  voiceTurn: 'voice',
  attachmentMessage: 'documents',
  image: 'image',
  videoUnit: 'video',
  speechUnit: 'voice',
  voiceClone: 'voice',
};

export const CreditCosts = ({ costs }) => {
  const { t } = useTranslation('plans');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ListGroup>
      <ListRow
        aria-expanded={isExpanded}
        leading={<Icon icon={Info} />}
        title={t('costsTitle')}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            size={18}
            color="textMuted"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        Object.entries(FEATURES_BY_COST).map(([costName, feature]) => (
          <ListRow
            key={costName}
            accessible
            leading={
              <IconTile
                icon={FEATURE_ICONS[feature]}
                tint={feature}
                size={32}
              />
            }
            title={t(`costs.${costName}`, { ...costs })}
            value={t('common:credits', { count: costs[costName] })}
          />
        ))}
    </ListGroup>
  );
};
