import currencies from 'currency-codes';

const CURRENCY_WORDS = new Set(['TL', ...currencies.codes()]);

// By decimal mark. The middle groups may have two digits, as in India.
const SPELLINGS = {
  '.': /^-?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$/,
  ',': /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/,
};

const bare = (cell) =>
  String(cell)
    .replace(/[A-Z]+/gi, (word) => (CURRENCY_WORDS.has(word.toUpperCase()) ? '' : word))
    .replace(/\p{Sc} ?|(?<=\d)[ '’](?=\d{3}\b)/gu, '')
    .trim();

/** What a cell says under each decimal mark that fits it. */
export function amountReadings(cell) {
  if (typeof cell === 'number') return { sure: Number(cell.toPrecision(15)) };
  const text = bare(cell);
  const marks = Object.keys(SPELLINGS).filter(
    (mark) => /\d/.test(text) && SPELLINGS[mark].test(text),
  );
  const under = (mark) => Number(text.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
  return Object.fromEntries(marks.map((mark) => [mark, under(mark)]));
}
