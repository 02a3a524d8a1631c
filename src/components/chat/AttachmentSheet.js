import { useTranslation } from 'react-i18next';
import { useGetCatalogQuery } from '../../api/catalogApi';
import { FEATURE_ICONS } from '../../constants/features';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { BottomSheet } from '../common/BottomSheet';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export const AttachmentSheet = ({
  isVisible,
  onClose,
  onOpenCamera,
  onPhotoPicked,
  onPickDocument,
}) => {
  const { t } = useTranslation('chat');
  const pickPhoto = usePhotoPicker(onPhotoPicked);
  const { data: catalog } = useGetCatalogQuery();

  const photoSources = [
    { feature: 'camera', title: t('attachment.takePhoto'), open: onOpenCamera },
    {
      feature: 'gallery',
      title: t('common:chooseFromLibrary'),
      open: pickPhoto,
    },
  ];
  const sources = [
    ...(catalog?.capabilities.vision ? photoSources : []),
    {
      feature: 'documents',
      title: t('attachment.addDocument'),
      open: onPickDocument,
    },
  ];

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      aria-label={t('composer.attach')}
    >
      <ListGroup>
        {sources.map(({ feature, title, open }) => (
          <ListRow
            key={feature}
            title={title}
            leading={
              <IconTile
                icon={FEATURE_ICONS[feature]}
                tint={feature}
                size={32}
              />
            }
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
};
