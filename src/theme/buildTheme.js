import { COLORS, FEATURE_TINTS } from './colors';
import { MAX_FONT_SCALE } from './typography';

const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
const RADII = { tile: 12, field: 14, card: 16, hero: 20, sheet: 28, pill: 999 };
const SIZES = { touchTarget: 44 };
// Below 1.3, which Android reports as the 32-bit float 1.29999995.
const LARGE_TEXT_MIN_FONT_SCALE = 1.29;

const SHADOWS = {
  light: {
    card: '0 2px 8px rgba(15, 23, 42, 0.05)',
    raised: '0 6px 18px rgba(15, 23, 42, 0.08)',
    menu: '0 12px 32px rgba(0, 0, 0, 0.2)',
  },
  dark: {
    card: undefined,
    raised: '0 6px 18px rgba(0, 0, 0, 0.33)',
    menu: '0 12px 32px rgba(0, 0, 0, 0.2)',
  },
};

/**
 * @param {{ colorScheme: 'light' | 'dark', language: 'en' | 'ur', fontScale: number }} options
 */
export function buildTheme({ colorScheme, language, fontScale }) {
  const colors = COLORS[colorScheme];

  return {
    colors,
    tints: {
      ...FEATURE_TINTS[colorScheme],
      primary: { foreground: colors.primary, background: colors.primarySoft },
      success: { foreground: colors.success, background: colors.successSoft },
      warning: { foreground: colors.warning, background: colors.warningSoft },
      danger: { foreground: colors.danger, background: colors.dangerSoft },
      hero: { foreground: colors.onHero, background: colors.heroShade },
      neutral: {
        foreground: colors.textSecondary,
        background: colors.surfaceMuted,
      },
    },
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    shadows: SHADOWS[colorScheme],
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isDark: colorScheme === 'dark',
    isUrdu: language === 'ur',
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
