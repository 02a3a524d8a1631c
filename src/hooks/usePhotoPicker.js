import { useNotices } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';

/** Returns a function that opens the photo library and passes the chosen photo to `onPhoto`. */
export function usePhotoPicker(onPhoto) {
  const { pickers } = useServices();
  const { showErrorToast } = useNotices();

  return async () => {
    try {
      const photo = await pickers.pickPhoto();
      if (photo) {
        onPhoto(photo);
      }
    } catch (error) {
      showErrorToast(error);
    }
  };
}
