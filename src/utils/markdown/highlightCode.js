import hljs from 'highlight.js/lib/core';
import bash from 'highlight.js/lib/languages/bash';
import cpp from 'highlight.js/lib/languages/cpp';
import css from 'highlight.js/lib/languages/css';
import excel from 'highlight.js/lib/languages/excel';
import java from 'highlight.js/lib/languages/java';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import python from 'highlight.js/lib/languages/python';
import sql from 'highlight.js/lib/languages/sql';
import xml from 'highlight.js/lib/languages/xml';
import { decodeEntities } from './entities';

const GRAMMARS = {
  bash,
  cpp,
  css,
  excel,
  java,
  javascript,
  json,
  python,
  sql,
  xml,
};
const TAG_OR_TEXT = /<span class="(?:hljs-)?([\w-]+)[^>]*>|<\/span>|([^<]+)/g;

Object.entries(GRAMMARS).forEach(([name, grammar]) =>
  hljs.registerLanguage(name, grammar),
);
hljs.registerAliases(['c'], { languageName: 'cpp' });
hljs.registerAliases(['shell'], { languageName: 'bash' });
hljs.registerAliases(['ts', 'typescript'], { languageName: 'javascript' });

/**
 * Splits `code` into runs. `scope` is a highlight.js scope such as `keyword`,
 * and is undefined for plain text and for an unknown `language`.
 * @returns {Array<{ text: string, scope?: string }>}
 */
export function highlightCode(code, language) {
  if (!hljs.getLanguage(language)) {
    return [{ text: code }];
  }
  const html = hljs.highlight(code, { language }).value;
  const openScopes = [];
  const runs = [];
  for (const [, scope, text] of html.matchAll(TAG_OR_TEXT)) {
    if (text) {
      runs.push({ text: decodeEntities(text), scope: openScopes.at(-1) });
    } else if (scope) {
      openScopes.push(scope);
    } else {
      openScopes.pop();
    }
  }
  return runs;
}
