const { costs } = require('../../server/data/catalog.json');
const { renderImage } = require('../providers/content/images');
const { getSpeechDuration } = require('../providers/content/speech');
const { renderVideo } = require('../providers/content/videos');
const { addMediaFile, addSpeechFile } = require('./media');

const SIZES_BY_ASPECT_RATIO = {
  '1:1': { width: 1024, height: 1024 },
  '3:4': { width: 864, height: 1152 },
  '16:9': { width: 1280, height: 720 },
  '9:16': { width: 720, height: 1280 },
};
const WAVEFORM = Array.from({ length: 64 }, (_peak, peakIndex) =>
  Math.round(55 + 45 * Math.sin(peakIndex) * Math.cos(peakIndex / 5)),
);

/** The ledger reason, price and output fields of each kind of creation. */
const CREATION_KINDS = {
  image: {
    reason: 'image',
    getCost: () => costs.image,
    buildOutput(user, { params }, sceneName) {
      const size = SIZES_BY_ASPECT_RATIO[params.aspectRatio];
      const render = () => renderImage({ sceneName, ...size });
      return {
        fileUrl: addMediaFile(user, 'jpg', render),
        thumbUrl: addMediaFile(user, 'jpg', render),
      };
    },
  },
  video: {
    reason: 'video',
    getCost: ({ params }) =>
      (params.durationSeconds / costs.videoUnitSeconds) * costs.videoUnit,
    buildOutput(user, { params }, sceneName) {
      const { aspectRatio, durationSeconds } = params;
      const size = SIZES_BY_ASPECT_RATIO[aspectRatio];
      const options = { sceneName, durationSeconds, ...size };
      return {
        fileUrl: addMediaFile(user, 'mp4', () => renderVideo(options)),
        thumbUrl: addMediaFile(user, 'jpg', () => renderImage(options)),
        durationSeconds,
      };
    },
  },
  audio: {
    reason: 'tts',
    getCost: ({ prompt }) =>
      Math.ceil([...prompt].length / costs.speechUnitCharacters) *
      costs.speechUnit,
    buildOutput: (user, { prompt }) => ({
      fileUrl: addSpeechFile(user, prompt),
      durationSeconds: getSpeechDuration(prompt),
      waveform: WAVEFORM,
    }),
  },
};

module.exports = { CREATION_KINDS };
