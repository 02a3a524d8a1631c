import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { TextInput } from 'react-native';

import { useLanguage } from '../../context/LanguageContext';
import { useTheme } from '../../context/ThemeContext';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  NASTALIQ_HORIZONTAL_OVERHANG_EM,
  TEXT_VARIANTS,
} from '../../theme/typography';
import {
  containsUrdu,
  detectScript,
  getScriptDirection,
} from '../../utils/script';

/**
 * A borderless input whose font and direction follow its value. `isLtr` is for
 * addresses and codes, which read left to right but sit at the UI's start edge.
 */
export const BilingualTextInput = ({
  value,
  placeholder = '',
  isLtr = false,
  multiline = false,
  maxLines,
  style,
  ...inputProps
}) => {
  const { colors, fontScale, isDark } = useTheme();
  const locale = useLanguage();
  // A sheet rises above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  const visibleText = value || placeholder;
  const script = isLtr ? 'latin' : detectScript(visibleText, locale.script);
  const direction = getScriptDirection(script);
  const fontScript = containsUrdu(visibleText) ? 'urdu' : script;
  const { fontSize, lineHeight } = TEXT_VARIANTS.body[fontScript];
  const overhang = Math.ceil(fontSize * NASTALIQ_HORIZONTAL_OVERHANG_EM);
  const isRightAligned = isLtr ? locale.isRtl : direction === 'rtl';

  const inputStyle = {
    fontFamily: FONT_FAMILIES[fontScript].regular,
    fontSize,
    color: colors.text,
    // Unlike Text, TextInput takes a physical alignment on both platforms.
    textAlign: isRightAligned ? 'right' : 'left',
    writingDirection: direction,
    minWidth: 0,
    paddingVertical: 0,
    paddingHorizontal: overhang,
    marginHorizontal: -overhang,
    // iOS misplaces the text of a single-line input that has a line height.
    ...(multiline && { lineHeight, textAlignVertical: 'top' }),
    ...(maxLines && { maxHeight: maxLines * lineHeight * fontScale }),
  };

  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      dir={direction}
      value={value}
      placeholder={placeholder}
      multiline={multiline}
      style={[inputStyle, style]}
    />
  );
};
