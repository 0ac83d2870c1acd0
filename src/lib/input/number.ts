/** Reads numbers as people write them: 10.5, 10,5, 1,000, 1 000, 1 1/2, 1½. */

export type Refusal<Reason> = { ok: false; reason: Reason };

export function refuse<Reason extends string>(reason: Reason): Refusal<Reason> {
  return { ok: false, reason };
}

const FRACTION = String.raw`(?:\d+ )?\d+/\d+`;
const SPACED_THOUSANDS = String.raw`\d{1,3}(?:[ ']\d{3})+(?!\d)(?:[.,]\d+)?`;
const DIGITS_AND_MARKS = String.raw`[.,]?\d+(?:[.,]\d+)*`;

/** The pattern of one number in tidied text. */
export const NUMBER = `(?:${FRACTION}|${SPACED_THOUSANDS}|${DIGITS_AND_MARKS})`;

/** Brings typed text to one spelling: lower case, plain digits, dashes and single spaces. */
export function tidy(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/⁄/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/(^|[^\d/.,])(\d+)- ?(\d+\/\d+)/g, '$1$2 $3') // 2-1/2 is two and a half.
    .trim()
    .replace(/^(?:[~≈]|about|around|approx(?:imately|\.)?|ca\.) ?/, '');
}

/**
 * The value of a `NUMBER`, or null if its marks make no sense.
 * "1,250" could be either of two numbers, so the caller says whether its unit runs to thousands.
 */
export function numberValue(digits: string, runsToThousands: boolean): number | null {
  const fraction = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(digits);
  if (fraction) {
    const [, whole = '0', above, below] = fraction;
    return Number(below) === 0 ? null : Number(whole) + Number(above) / Number(below);
  }

  const unspaced = digits.replace(/[ ']/g, '');
  const isDecimal = /^\d*[.,]?\d+$/.test(unspaced);
  const grouped = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(unspaced);
  if (grouped && (runsToThousands || !isDecimal)) {
    const [, whole = '', , decimals = '0'] = grouped;
    return Number(`${whole.replace(/[.,]/g, '')}.${decimals}`);
  }
  return isDecimal ? Number(unspaced.replace(',', '.')) : null;
}
