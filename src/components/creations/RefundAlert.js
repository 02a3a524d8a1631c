import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { isRefunded, sumCosts } from '../../utils/creations';
import { InlineAlert } from '../common/InlineAlert';

/** States which of one request's `creations` failed or were blocked, and their refund. */
export const RefundAlert = ({ creations }) => {
  const { t } = useTranslation('studio');
  const refundedCreations = creations.filter(isRefunded);

  if (refundedCreations.length === 0) {
    return null;
  }

  const description = t('refunded', { count: sumCosts(refundedCreations) });
  if (creations.every(({ status }) => status === 'blocked')) {
    return (
      <InlineAlert
        tint="warning"
        icon={ShieldAlert}
        title={t('blocked.title')}
        description={description}
      />
    );
  }

  const title =
    creations.length === 1
      ? t(`failed.${creations[0].kind}`)
      : t('failed.someImages', {
          count: refundedCreations.length,
          total: creations.length,
        });
  return <InlineAlert title={title} description={description} />;
};
