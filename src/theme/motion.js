// Reanimated CSS animations, for the `style` of an Animated component.

export const FADE_IN = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 150,
};

export const SCALE_IN = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.96 }] } },
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
};

export const DELAYED_FADE_IN = {
  ...FADE_IN,
  animationDelay: 200,
  animationFillMode: 'backwards',
};

export const DELAYED_PULSE = {
  animationName: [FADE_IN.animationName, { '50%': { opacity: 0.5 } }],
  animationDelay: [200, 350],
  animationDuration: [150, 1200],
  animationFillMode: ['backwards', 'none'],
  animationIterationCount: [1, 'infinite'],
};

export const SPIN = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: 1100,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

export const SHAKE = {
  animationName: {
    '25%': { transform: [{ translateX: -6 }] },
    '75%': { transform: [{ translateX: 6 }] },
  },
  animationDuration: 100,
  animationIterationCount: 3,
};

export const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 100,
};

export const SELECTION_TRANSITION = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: 200,
  transitionTimingFunction: 'ease-out',
};
