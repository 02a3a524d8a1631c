// A short name in square brackets that is not a number, a checkbox or a Markdown link.
const VARIABLE = /\[(?![\d\s]*\])([^[\]\n]{1,40})\](?!\()/;

/**
 * Splits `body` into literal text and variables. `variableName` ignores case
 * and surrounding spaces, so `[City]` and `[city]` are one variable.
 *
 * @returns {{ text: string, variableName?: string }[]}
 */
export function parseTemplate(body) {
  return body
    .split(VARIABLE)
    .map((text, index) =>
      index % 2 === 0
        ? { text }
        : { text: `[${text}]`, variableName: text.trim().toLowerCase() },
    )
    .filter(({ text }) => text !== '');
}

export function listVariableNames(body) {
  const names = parseTemplate(body).map(({ variableName }) => variableName);
  return [...new Set(names.filter(Boolean))];
}

/**
 * Replaces each variable by its value. A variable without one keeps its brackets.
 *
 * @param {Map<string, string>} values
 */
export function fillTemplate(body, values) {
  return parseTemplate(body)
    .map(({ text, variableName }) => values.get(variableName)?.trim() || text)
    .join('');
}
