import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

const ILLUSTRATIONS = {
  camera: { icon: CameraOff, tint: 'camera' },
  microphone: { icon: MicOff, tint: 'voice' },
  photoLibrary: { icon: ImageOff, tint: 'gallery' },
};

/** Returns the icon, tint, title and description that explain a denied `permission`. */
export function usePermissionExplanation(permission) {
  const { t } = useTranslation('common');

  return {
    ...ILLUSTRATIONS[permission],
    title: t(`permissions.${permission}.title`),
    description: t(`permissions.${permission}.description`),
  };
}
