const DIGITS = '零一二三四五六七八九';
const UNITS = ['千', '百', '十', ''];

/** Every character that a Chinese numeral may hold, for use inside a regex character class. */
export const NUMERAL_CHARACTERS = `${DIGITS}〇○两兩十百千`;

const WITH_UNITS =
  /^(?:([一二三四五六七八九两])千)?(?:([一二三四五六七八九两])百)?(零)?(?:([一二三四五六七八九])?(十))?([一二三四五六七八九])?$/;

function digitValue(digit: string | undefined): number {
  if (digit === undefined) return 0;
  return digit === '两' ? 2 : DIGITS.indexOf(digit);
}

/**
 * Every value that an Arabic or Chinese numeral can mean: none if it is malformed, and two if it
 * is ambiguous (一千一 is 1001 in older drafting and 1100 in speech). Numerals with units stop
 * at 9999.
 */
export function numeralReadings(numeral: string): number[] {
  if (/^\d+$/.test(numeral)) return [Number(numeral)];

  const text = numeral.replace(/[〇○]/g, '零').replace(/兩/g, '两');
  if (/^[零一二三四五六七八九]+$/.test(text)) {
    return [Number([...text].map(digitValue).join(''))];
  }

  const match = WITH_UNITS.exec(text);
  if (!text || !match) return [];
  const [, thousands, hundreds, zero, tens, ten, ones] = match;

  const high = digitValue(thousands) * 1000 + digitValue(hundreds) * 100;
  const low = (ten ? digitValue(tens ?? '一') * 10 : 0) + digitValue(ones);
  // 零 stands for a skipped place, so it needs a figure on both sides and a gap between them.
  if (zero && (!high || !low || (hundreds && ten))) return [];
  if (high && ones && !ten && !zero) return [high + low, high + low * (hundreds ? 10 : 100)];
  return [high + low];
}

/** The value of a numeral, or null if it is malformed or ambiguous. */
export function parseNumeral(numeral: string): number | null {
  const [value, rival] = numeralReadings(numeral);
  return value === undefined || rival !== undefined ? null : value;
}

/** Writes 1 to 9999 as statutes do: 十七, 一百一十一, 一千零六十二. */
export function toChineseNumeral(value: number): string {
  return [...String(value).padStart(4, '0')]
    .map((digit, place) => (digit === '0' ? '零' : `${DIGITS[Number(digit)]}${UNITS[place]}`))
    .join('')
    .replace(/零+/g, '零')
    .replace(/^零|零$/g, '')
    .replace(/^一十/, '十');
}
