/** What the app needs to know about each `kind` of creation. */
export const CREATION_KINDS = {
  image: {
    feature: 'image',
    studioRoute: 'ImageStudio',
    mimeType: 'image/jpeg',
  },
  video: {
    feature: 'video',
    studioRoute: 'VideoStudio',
    mimeType: 'video/mp4',
  },
  audio: {
    feature: 'voice',
    studioRoute: 'VoiceStudio',
    mimeType: 'audio/mp4',
  },
};
