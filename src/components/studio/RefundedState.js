import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sumCosts } from '../../utils/creations';
import { Badge } from '../common/Badge';
import { EmptyState } from '../common/EmptyState';

/** Replaces the results of a request whose `creations` all failed or were blocked. */
export const RefundedState = ({ creations, isBlocked }) => {
  const { t } = useTranslation('studio');
  const [{ kind, errorCode }] = creations;
  const refund = t('refunded', { count: sumCosts(creations) });
  const explanation = isBlocked
    ? {
        icon: ShieldAlert,
        tint: 'warning',
        title: t('blocked.title'),
        description: t('blocked.description'),
      }
    : {
        icon: CircleAlert,
        tint: 'danger',
        title: t(`failed.${kind}`),
        description:
          errorCode === 'timed_out'
            ? t('failed.timeoutDescription')
            : t('failed.description'),
      };

  useAnnouncement(`${explanation.title}\n${refund}`);

  return (
    <EmptyState {...explanation}>
      <Badge tint="success" icon={Undo2} label={refund} />
    </EmptyState>
  );
};
