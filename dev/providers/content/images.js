const path = require('node:path');
const sharp = require('sharp');

const SCENE_KEYWORD_PATTERNS = {
  'desert-dunes': /desert|dune|camel|caravan|صحرا|اونٹ|قافل/i,
  'truck-art-floral': /truck|flower|floral|ٹرک|پھول/i,
  kites: /kite|پتنگ/i,
  'chai-cup': /chai|\btea\b|چائے/i,
  'skyline-dusk': /city|dusk|mosque|lahore|شہر|مسجد|لاہور/i,
};
const LAKE_SCENES = [
  'mountain-lake',
  'mountain-lake-day',
  'mountain-lake-golden',
  'mountain-lake-night',
];

/**
 * Returns a function from a prompt to a scene name. Prompts without a keyword
 * get the lake scenes in rotation, so the four images of a request differ.
 */
function createSceneSelector() {
  let lakeCount = 0;
  return prompt =>
    Object.keys(SCENE_KEYWORD_PATTERNS).find(sceneName =>
      SCENE_KEYWORD_PATTERNS[sceneName].test(prompt),
    ) ?? LAKE_SCENES[lakeCount++ % LAKE_SCENES.length];
}

/** Resolves with the scene as a JPEG, centre-cropped to `width` by `height`. */
function renderImage({ sceneName, width, height }) {
  return sharp(path.join(__dirname, 'scenes', `${sceneName}.svg`))
    .resize(width, height, { fit: 'cover' })
    .jpeg({ quality: 90 })
    .toBuffer();
}

module.exports = { createSceneSelector, renderImage };
