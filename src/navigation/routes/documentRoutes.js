import CameraScreen from '../../screens/Camera/CameraScreen';
import DocumentsScreen from '../../screens/Documents/DocumentsScreen';

export const documentRoutes = {
  tabs: {},
  screens: { Documents: DocumentsScreen, Camera: CameraScreen },
};
