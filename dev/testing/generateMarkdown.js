const PHRASES = [
  'Start early at the Lahore Fort.',
  'Tea costs $5 and lunch $10',
  'Keep **three months** of rent',
  'It was ~~late~~ early',
  'See [the map](https://example.com/map)',
  'Notice is sixty days [1]',
  'Salt &amp; pepper in my_file',
  'So $x^2$ grows',
  'ہزاروں خواہشیں ایسی کہ ہر خواہش پہ دم نکلے',
  'پہلے **بجٹ** بنائیں، پھر خرچ کریں۔',
  'یہ PDF فائل کھولیں۔',
  '*یہ ضروری ہے۔ اسے یاد رکھیں۔*',
  '1947 میں آزادی ملی',
  '`npm ci`',
];
const MULTILINE_PHRASES = [
  'It is *very\nimportant* today',
  'یہ *بہت\nہی\nضروری* ہے',
  'See [the\nmap](https://example.com/map)',
];
const CELLS = [...PHRASES, '', '4,500', 'a \\| b', '`x \\| y`', 'ایک<br>دو'];
const CODE_LINES = [
  'total = price * 2',
  '    print("سلام")',
  '',
  '# comment',
  '| a | b |',
  '> prompt',
  '- item',
  '\treturn total',
];

/** Returns a reply that mixes every kind of block. `random` is a `SeededRandom`. */
export function generateMarkdown(random) {
  const isOneIn = count => random.generateInteger(count) === 0;
  const generateItems = (maxCount, generateItem) =>
    Array.from({ length: 1 + random.generateInteger(maxCount) }, generateItem);

  function generateParagraph() {
    return generateItems(5, () =>
      random.selectItem(isOneIn(8) ? MULTILINE_PHRASES : PHRASES),
    ).join('\n');
  }

  function generateHeading() {
    return `## ${random.selectItem(PHRASES)}`;
  }

  function generateList() {
    const marker = random.selectItem(['-', '1.']);
    return generateItems(
      4,
      () => `${marker} ${random.selectItem(PHRASES)}`,
    ).join('\n');
  }

  function generateTable() {
    const rows = generateItems(
      8,
      () => `| ${random.selectItem(CELLS)} | ${random.selectItem(CELLS)} |`,
    );
    return ['| نام | Price |', '| --- | --: |', ...rows].join('\n');
  }

  function generateCode() {
    const fence = random.selectItem(['```', '~~~']);
    const lines = generateItems(8, () => random.selectItem(CODE_LINES));
    return [`${fence}python`, ...lines, fence].join('\n');
  }

  function generateQuote(depth) {
    const lines = generateBlocks(3, depth + 1).split('\n');
    const quote = lines.map(line => (line ? `> ${line}` : '>')).join('\n');
    const lazyLine = random.selectItem(PHRASES);
    return isOneIn(3)
      ? `${quote}\n${lazyLine}\n${generateQuote(depth)}`
      : quote;
  }

  function generateBlocks(maxCount, depth) {
    const generators = {
      paragraph: generateParagraph,
      heading: generateHeading,
      list: generateList,
      table: generateTable,
      code: generateCode,
      quote: generateQuote,
    };
    const weights =
      depth === 0
        ? { paragraph: 2, heading: 1, list: 1, table: 2, code: 2, quote: 4 }
        : { paragraph: 10, heading: 1, list: 1, table: 1, code: 1, quote: 1 };
    return generateItems(maxCount, () => {
      const block = generators[random.selectKey(weights)](depth);
      return block + (isOneIn(4) ? '\n' : '\n\n');
    })
      .join('')
      .trimEnd();
  }

  const markdown = generateBlocks(5, 0);
  return isOneIn(4) ? markdown.replaceAll('\n', '\r\n') : markdown;
}
