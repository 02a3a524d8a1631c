import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { buildNastaliqInsets, TEXT_VARIANTS } from '../../theme/typography';
import {
  containsUrdu,
  detectScript,
  getDirectionMark,
  getScriptDirection,
} from '../../utils/script';
import { useMaxFontScale } from './BarTextScope';
import {
  extractText,
  getFontFamily,
  renderTextRuns,
  TextFormatContext,
} from './textRuns';

const HEADING_VARIANTS = ['brand', 'display', 'title'];

/**
 * The app's only text component. Font, metrics and writing direction follow the
 * content; `align` is relative to the surrounding layout. `color` names a colour
 * token and `tint` a tint. Nastaliq uses the margin and padding, so `style` sets neither.
 */
export const BilingualText = ({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  tint,
  align = 'start',
  script: forcedScript,
  isTabular = false,
  isLtr = variant === 'code',
  style,
  children,
  ...textProps
}) => {
  const { colors, tints, fontScale } = useTheme();
  const maxFontScale = useMaxFontScale();
  const text = extractText(children);
  const script = forcedScript ?? (isLtr ? 'latin' : detectScript(text));
  const format = useMemo(
    () => ({ script, weight, isCode: variant === 'code' }),
    [script, weight, variant],
  );

  const hasNastaliq = script === 'urdu' || containsUrdu(text);
  const metrics = TEXT_VARIANTS[variant][hasNastaliq ? 'urdu' : 'latin'];
  const textStyle = {
    ...metrics,
    ...(hasNastaliq && buildNastaliqInsets(metrics.fontSize * fontScale)),
    fontFamily: getFontFamily(script, format),
    color: tint ? tints[tint].foreground : colors[color],
    textAlign: align,
    writingDirection: getScriptDirection(script),
  };

  return (
    <TextFormatContext value={format}>
      <Text
        role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
        maxFontSizeMultiplier={maxFontScale}
        {...textProps}
        style={[textStyle, isTabular && styles.tabular, style]}
      >
        {getDirectionMark(text, script) || null}
        {renderTextRuns(children, format)}
      </Text>
    </TextFormatContext>
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
