import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PenLine from 'lucide-react-native/icons/pen-line';

import { FEATURE_ICONS } from './features';

export const PROMPT_CATEGORIES = {
  writing: { icon: PenLine, tint: 'chat' },
  study: { icon: GraduationCap, tint: 'prompts' },
  business: { icon: BriefcaseBusiness, tint: 'documents' },
  images: { icon: FEATURE_ICONS.image, tint: 'image' },
  video: { icon: FEATURE_ICONS.video, tint: 'video' },
};

/** The route that each `target` opens, and the parameter that carries the text. */
export const PROMPT_TARGETS = {
  chat: { routeName: 'Chat', paramName: 'initialText' },
  image: { routeName: 'ImageStudio', paramName: 'prompt' },
  video: { routeName: 'VideoStudio', paramName: 'prompt' },
  voice: { routeName: 'VoiceStudio', paramName: 'prompt' },
};
