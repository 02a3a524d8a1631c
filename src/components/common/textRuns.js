import { Children, createContext, memo } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES } from '../../theme/typography';
import {
  getDirectionMark,
  isolateFormula,
  splitScriptRuns,
} from '../../utils/script';

/**
 * @typedef {object} TextFormat
 * @property {'latin' | 'urdu'} script The script of the enclosing paragraph.
 * @property {'regular' | 'medium' | 'semibold' | 'bold'} weight
 * @property {boolean} [isCode]
 * @property {boolean} [isItalic]
 * @property {boolean} [isUnderlined]
 */

/** Passes the `TextFormat` of a `BilingualText` or `TextSpan` to the spans inside it. */
export const TextFormatContext = createContext(null);

/** Returns the text of `children`, including that of nested elements. */
export function extractText(children) {
  return Children.toArray(children)
    .map(child => (child.props ? extractText(child.props.children) : child))
    .join('');
}

/** Nastaliq has no italic or monospace form. */
export function getFontFamily(script, { weight, isCode, isItalic }) {
  if (script === 'urdu') {
    return FONT_FAMILIES.urdu[weight];
  }
  if (isCode) {
    return FONT_FAMILIES.code;
  }
  return FONT_FAMILIES[isItalic ? 'italic' : 'latin'][weight];
}

/** Memoized, so that a delta does not render the earlier runs of its line again. */
const TextRun = memo(({ text, fontFamily, isUnderlined }) => {
  const runStyle = {
    fontFamily,
    ...(isUnderlined && { textDecorationLine: 'underline' }),
  };
  return <Text style={runStyle}>{text}</Text>;
});

function renderRun(run, runIndex, format) {
  // An underline would cross Nastaliq's descenders.
  const isUnderlined = format.isUnderlined && run.script === 'latin';
  if (run.script === format.script && !isUnderlined) {
    return run.text;
  }
  return (
    <TextRun
      key={runIndex}
      text={format.script === 'urdu' ? isolateFormula(run.text) : run.text}
      fontFamily={getFontFamily(run.script, format)}
      isUnderlined={isUnderlined}
    />
  );
}

function markLineDirections(text, script) {
  return text.replace(
    /\n(.+)/g,
    (_, line) => `\n${getDirectionMark(line, script)}${line}`,
  );
}

/**
 * Wraps each run of another script in a nested `Text` with that script's font.
 *
 * @param {TextFormat} format
 */
export function renderTextRuns(children, format) {
  return Children.map(children, child => {
    if (typeof child !== 'string' && typeof child !== 'number') {
      return child;
    }
    const text = markLineDirections(String(child), format.script);
    return splitScriptRuns(text, format.script).map((run, runIndex) =>
      renderRun(run, runIndex, format),
    );
  });
}
