const buildLoop = (animationName, animationDuration) => ({
  animationName,
  animationDuration,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
});

const buildRotation = degrees => ({ transform: [{ rotate: `${degrees}deg` }] });

const buildPulse = (scale, durationMs) =>
  buildLoop({ '50%': { transform: [{ scale }] } }, durationMs);

const buildSpin = (degrees, durationMs) => ({
  ...buildLoop(
    { from: buildRotation(0), to: buildRotation(degrees) },
    durationMs,
  ),
  animationTimingFunction: 'linear',
});

const buildOscillation = (degrees, durationMs) => ({
  ...buildLoop(
    { from: buildRotation(-degrees), to: buildRotation(degrees) },
    durationMs,
  ),
  animationDirection: 'alternate',
});

const buildLayerAnimations = waveSpeed => ({
  outerOutline: buildSpin(360, 14_000),
  innerOutline: buildSpin(-360, 10_000),
  upperWave: buildOscillation(15, 2600 / waveSpeed),
  lowerWave: buildOscillation(-15, 3400 / waveSpeed),
});

/** Reanimated CSS animations for each layer of the orb, by status. */
export const ORB_ANIMATIONS = {
  idle: { ...buildLayerAnimations(1), orb: buildPulse(1.03, 4000) },
  listening: buildLayerAnimations(1),
  processing: buildLayerAnimations(2),
  speaking: { ...buildLayerAnimations(1), orb: buildPulse(1.06, 600) },
};

export const ORB_RESIZE_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 300,
  transitionTimingFunction: 'ease-out',
};
