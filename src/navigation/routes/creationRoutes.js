import CreationDetailScreen from '../../screens/Gallery/CreationDetailScreen';
import GalleryScreen from '../../screens/Gallery/GalleryScreen';
import ImageStudioScreen from '../../screens/ImageStudio/ImageStudioScreen';
import VideoStudioScreen from '../../screens/VideoStudio/VideoStudioScreen';

export const creationRoutes = {
  tabs: { Gallery: GalleryScreen },
  screens: {
    CreationDetail: CreationDetailScreen,
    ImageStudio: ImageStudioScreen,
    VideoStudio: VideoStudioScreen,
  },
};
