import { Text } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { isolateLtr } from '../../utils/script';
import {
  extractText,
  getFontFamily,
  renderTextRuns,
  TextFormatContext,
} from './textRuns';

/** An inline run of a `BilingualText`. It inherits every format that it does not set. */
export const TextSpan = ({
  weight,
  color,
  isCode = false,
  isItalic = false,
  isUnderlined = false,
  style,
  children,
  ...textProps
}) => {
  const { colors } = useTheme();
  const parentFormat = useRequiredContext(TextFormatContext, 'BilingualText');
  const format = {
    script: isCode ? 'latin' : parentFormat.script,
    weight: weight ?? parentFormat.weight,
    isCode: isCode || parentFormat.isCode,
    isItalic: isItalic || parentFormat.isItalic,
    isUnderlined: isUnderlined || parentFormat.isUnderlined,
  };
  const needsIsolate = isCode && parentFormat.script === 'urdu';
  const content = needsIsolate ? isolateLtr(extractText(children)) : children;

  return (
    <TextFormatContext value={format}>
      <Text
        {...textProps}
        style={[
          { fontFamily: getFontFamily(format.script, format) },
          color && { color: colors[color] },
          style,
        ]}
      >
        {renderTextRuns(content, format)}
      </Text>
    </TextFormatContext>
  );
};
