import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';

/** Each key is also the name of that feature's tint in the theme. */
export const FEATURE_ICONS = {
  chat: MessageCircle,
  image: Image,
  video: Clapperboard,
  voice: AudioLines,
  documents: FileText,
  camera: Camera,
  gallery: Images,
  prompts: Lightbulb,
};
