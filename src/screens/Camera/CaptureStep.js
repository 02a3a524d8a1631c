import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { PermissionDeniedState } from '../../components/common/PermissionDeniedState';
import { Screen } from '../../components/common/Screen';
import { ThemeProvider } from '../../context/ThemeContext';
import { usePermission } from '../../hooks/usePermission';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { Viewfinder } from './Viewfinder';

/** Gets a photo from the camera or, whether or not the camera works, from the library. */
export const CaptureStep = ({ onPhoto }) => {
  const { t } = useTranslation('camera');
  const pickPhoto = usePhotoPicker(onPhoto);
  const { status, requestPermission } = usePermission('camera');
  const [hasCameraError, setHasCameraError] = useState(false);

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  const libraryAction = {
    label: t('common:chooseFromLibrary'),
    icon: Images,
    onPress: pickPhoto,
  };

  if (status === 'denied') {
    return (
      <Screen title={t('title')} hasCloseButton>
        <PermissionDeniedState
          permission="camera"
          fallbackAction={libraryAction}
        />
      </Screen>
    );
  }
  if (status === 'unavailable' || hasCameraError) {
    return (
      <Screen title={t('title')} hasCloseButton>
        <EmptyState
          icon={CameraOff}
          tint="camera"
          title={t('unavailable.title')}
          description={t('unavailable.description')}
          action={libraryAction}
        />
      </Screen>
    );
  }
  return (
    <ThemeProvider colorScheme="dark">
      <Viewfinder
        hasPermission={status === 'granted'}
        onPhoto={onPhoto}
        onPickPhoto={pickPhoto}
        onCameraError={() => setHasCameraError(true)}
      />
    </ThemeProvider>
  );
};
