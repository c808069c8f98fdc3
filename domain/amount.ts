export type Amount = { value: number } | { error: string };

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a row from zero to nine, and some rows follow one another. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before += 1;
  return String(before % 10);
}

const inAscii = (typed: string) =>
  typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/\p{Nd}/gu, asciiDigit)
    .replace(/[٫．。]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[\s'’٬]+/g, ' ');

/** Three digits after a lone comma or point are thousands in one country and decimals in the next. */
const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of two are Indian: 1,00,000. The decimal mark must differ from the group mark. */
const GROUPED = /^([1-9]\d{0,2}([ .,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function unsignedValue(text: string): number {
  const parts = PLAIN.exec(text) ?? GROUPED.exec(text);
  return parts ? Number(`${parts[1]?.replace(/\D/g, '')}.${parts.at(-1) ?? ''}`) : NaN;
}

/** A positive number as people type it: in any script, with a decimal comma or point. */
export function parseAmount(typed: string): Amount {
  const text = inAscii(typed);
  if (text === '') return { error: 'Enter a number.' };

  const unsigned = text.replace(/^[-+−–] ?/, '');
  const value = unsignedValue(unsigned);
  if (Number.isNaN(value)) return { error: 'That is not a number. Use digits, like 10 or 1.5.' };
  if (value === 0) return { error: 'The number must be more than zero.' };
  if (/^[-−–]/.test(text)) return { error: 'The number cannot be negative.' };
  if (value > Number.MAX_SAFE_INTEGER) return { error: 'That number is too large.' };

  const [, thousands, rest] = AMBIGUOUS.exec(unsigned) ?? [];
  if (!thousands) return { value };
  return {
    error: `${unsigned} could mean thousands or decimals. Type ${thousands}${rest} or ${Number(value.toFixed(2))}.`,
  };
}
