/** Groups ascending `pageNumbers` into ranges: `[2, 5, 6, 7]` gives `['2', '5–7']`. */
export function formatPageRanges(pageNumbers) {
  const firstNumbers = pageNumbers.filter(
    number => !pageNumbers.includes(number - 1),
  );
  const lastNumbers = pageNumbers.filter(
    number => !pageNumbers.includes(number + 1),
  );
  return firstNumbers.map((firstNumber, index) =>
    firstNumber === lastNumbers[index]
      ? String(firstNumber)
      : `${firstNumber}–${lastNumbers[index]}`,
  );
}
