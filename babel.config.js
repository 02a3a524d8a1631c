/**
 * The preset rewrites a named backreference as a numbered one. marked joins the
 * sources of its patterns, which renumbers their groups, so they must keep the name.
 */
function preserveNamedBackreferences({ types }) {
  return {
    visitor: {
      RegExpLiteral(path) {
        const { pattern, flags } = path.node;
        if (pattern.includes('\\k<')) {
          path.replaceWith(
            types.newExpression(types.identifier('RegExp'), [
              types.stringLiteral(pattern),
              types.stringLiteral(flags),
            ]),
          );
        }
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [preserveNamedBackreferences, 'react-native-worklets/plugin'],
};
