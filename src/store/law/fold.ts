/** Chinese characters, for use inside a regex character class. Surrogates stand for the rare ones. */
const HAN = '\\u3007\\u3400-\\u9fff\\uf900-\\ufaff\\ud840-\\ud8bf';
const HAS_HAN = new RegExp(`[${HAN}]`);

const FULL_WIDTH_OFFSET = 0xfee0;
const LOOKALIKES: Record<string, string> = {
  ' ': '\u00a0\u3000',
  "'": '‘’『』',
  '"': '“”「」',
  '-': '‐‑–',
};

/** The other ways to write a folded character: R, ｒ and Ｒ for r. */
export function variantsOf(plain: string): string {
  if (plain > '~' || plain < ' ') return '';
  const capital = plain.toUpperCase();
  const wide = (narrow: string): string =>
    narrow === ' ' ? '' : String.fromCharCode(narrow.charCodeAt(0) + FULL_WIDTH_OFFSET);
  return wide(plain) + (capital === plain ? (LOOKALIKES[plain] ?? '') : capital + wide(capital));
}

const FOLDABLE = new RegExp(`[A-Z！-～${Object.values(LOOKALIKES).join('')}]`, 'g');

function plainForm(variant: string): string {
  if (variant <= 'Z') return variant.toLowerCase();
  if (variant >= '！') {
    return String.fromCharCode(variant.charCodeAt(0) - FULL_WIDTH_OFFSET).toLowerCase();
  }
  return Object.keys(LOOKALIKES).find((plain) => LOOKALIKES[plain]?.includes(variant)) ?? variant;
}

/** Makes capitals, full-width forms and curly quotes plain. No offset shifts. */
export function foldText(text: string): string {
  return text.replace(FOLDABLE, plainForm);
}

export function hasChinese(text: string): boolean {
  return HAS_HAN.test(text);
}

/** Each character of `traditional` stands for the one at the same index of `simplified`. */
export interface TraditionalTable {
  traditional: string;
  simplified: string;
}

/** Only queries need this: the table holds no character that occurs in the texts. */
export function simplify(text: string, { traditional, simplified }: TraditionalTable): string {
  return text.replace(/[\u3400-\u9fff]/g, (char) => simplified[traditional.indexOf(char)] ?? char);
}

const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|[\ufe00-\ufe0f]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
// Text copied from a PDF often has the radical ⼈ where it shows the character 人.
const RADICALS = /[\u2f00-\u2fd5\uf900-\ufaff]/g;

/** Removes what pasting brings along, and leaves single spaces between the words. */
export function cleanQuery(typed: string): string {
  return typed
    .replace(INVISIBLE, '')
    .replace(SURROGATES, (units) => (units.length === 2 ? units : '\ufffd'))
    .replace(RADICALS, (char) => char.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();
}
