const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');

const { withTemporaryDirectory } = require('../../support/temporaryDirectory');
const { renderImage } = require('./images');

const FRAMES_PER_SECOND = 16;
const OVERSCAN_FACTOR = 1.15;

/** Resolves with an H.264 MP4 that pans across the scene. Requires FFmpeg. */
async function renderVideo({ sceneName, width, height, durationSeconds }) {
  const image = await renderImage({
    sceneName,
    width: Math.round(width * OVERSCAN_FACTOR),
    height: Math.round(height * OVERSCAN_FACTOR),
  });
  const panFilter = `crop=${width}:${height}:(iw-ow)*t/${durationSeconds}`;
  const ffmpegArguments = [
    ['-loglevel', 'error'],
    ['-framerate', FRAMES_PER_SECOND, '-i', 'scene.jpg'],
    ['-vf', `format=yuv420p,loop=loop=-1:size=1,${panFilter}`],
    ['-t', durationSeconds],
    ['-c:v', 'libx264', '-preset', 'ultrafast', '-movflags', '+faststart'],
    ['video.mp4'],
  ];

  return withTemporaryDirectory(async directory => {
    await fs.writeFile(path.join(directory, 'scene.jpg'), image);
    await promisify(execFile)('ffmpeg', ffmpegArguments.flat().map(String), {
      cwd: directory,
    });
    return fs.readFile(path.join(directory, 'video.mp4'));
  });
}

module.exports = { renderVideo };
