// One family per weight, named after its file in assets/fonts. With `fontWeight`,
// Android would look for a `_bold` file and fall back to the system font.
export const FONT_FAMILIES = {
  latin: {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
  },
  italic: {
    regular: 'Inter-Italic',
    medium: 'Inter-Italic',
    semibold: 'Inter-SemiBoldItalic',
    bold: 'Inter-SemiBoldItalic',
  },
  urdu: {
    regular: 'NotoNastaliqUrdu-Regular',
    medium: 'NotoNastaliqUrdu-Regular',
    semibold: 'NotoNastaliqUrdu-SemiBold',
    bold: 'NotoNastaliqUrdu-SemiBold',
  },
  code: 'JetBrainsMono-Regular',
};

/** The default weight of each text variant, and its metrics in each script. */
export const TEXT_VARIANTS = {
  brand: {
    weight: 'bold',
    latin: { fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
    urdu: { fontSize: 36, lineHeight: 76, letterSpacing: 0 },
  },
  display: {
    weight: 'bold',
    latin: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
    urdu: { fontSize: 24, lineHeight: 54, letterSpacing: 0 },
  },
  title: {
    weight: 'bold',
    latin: { fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
    urdu: { fontSize: 20, lineHeight: 46, letterSpacing: 0 },
  },
  heading: {
    weight: 'semibold',
    latin: { fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
    urdu: { fontSize: 17, lineHeight: 38, letterSpacing: 0 },
  },
  body: {
    weight: 'regular',
    latin: { fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
    urdu: { fontSize: 16, lineHeight: 38, letterSpacing: 0 },
  },
  label: {
    weight: 'semibold',
    latin: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
    urdu: { fontSize: 15, lineHeight: 34, letterSpacing: 0 },
  },
  small: {
    weight: 'regular',
    latin: { fontSize: 14, lineHeight: 20, letterSpacing: 0 },
    urdu: { fontSize: 14, lineHeight: 32, letterSpacing: 0 },
  },
  caption: {
    weight: 'medium',
    latin: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
    urdu: { fontSize: 13, lineHeight: 28, letterSpacing: 0 },
  },
  code: {
    weight: 'regular',
    latin: { fontSize: 13, lineHeight: 22, letterSpacing: 0 },
    urdu: { fontSize: 13, lineHeight: 30, letterSpacing: 0 },
  },
};

/** Layouts hold up to 200% text. iOS accessibility sizes above that are clamped. */
export const MAX_FONT_SCALE = 2;
/** The limit for text that cannot wrap or scroll: bars, segments, rings and overlays. */
export const MAX_BAR_FONT_SCALE = 1.3;

const NASTALIQ_VERTICAL_OVERHANG_EM = 0.8;
const NASTALIQ_BASELINE_SHIFT_EM = 0.1;
export const NASTALIQ_HORIZONTAL_OVERHANG_EM = 0.6;

/**
 * Nastaliq glyphs extend beyond their line box, and phones clip text to its view.
 * Returns padding that contains them and negative margins that keep the layout unchanged.
 *
 * @param {number} emSize Rendered font size, including the system font scale.
 */
export function buildNastaliqInsets(emSize) {
  const vertical = Math.ceil(emSize * NASTALIQ_VERTICAL_OVERHANG_EM);
  const horizontal = Math.ceil(emSize * NASTALIQ_HORIZONTAL_OVERHANG_EM);
  const baselineShift = Math.round(emSize * NASTALIQ_BASELINE_SHIFT_EM);

  return {
    paddingVertical: vertical,
    paddingHorizontal: horizontal,
    marginTop: -vertical - baselineShift,
    marginBottom: -vertical + baselineShift,
    marginHorizontal: -horizontal,
    // The padded view is wider than its parent, also when truncated to one line.
    maxWidth: null,
  };
}
