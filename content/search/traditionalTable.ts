import { Converter } from 'opencc-js/t2cn';
import type { TraditionalTable } from '../../src/store/law/fold';

const FIRST_HAN = 0x3400;
const LAST_HAN = 0x9fff;

let simplifiedForms: [string, string[]][] | undefined;

/** What each Chinese character becomes when read as standard, Taiwan or Hong Kong traditional. */
function readSimplifiedForms(): [string, string[]][] {
  const characters = Array.from({ length: LAST_HAN - FIRST_HAN + 1 }, (_, offset) =>
    String.fromCharCode(FIRST_HAN + offset),
  );
  // Line breaks keep the converter from reading neighbours as a phrase.
  const readings = (['t', 'tw', 'hk'] as const).map((from) =>
    Converter({ from, to: 'cn' })(characters.join('\n')).split('\n'),
  );
  return characters.map((char, at) => [char, readings.map((forms) => forms[at] ?? char)]);
}

/**
 * The traditional forms of the characters in use. One that is in use itself stays as it is: the 著
 * of 著作权 must not become 着.
 */
export function traditionalTable(inUse: ReadonlySet<string>): TraditionalTable {
  const table = { traditional: '', simplified: '' };
  for (const [char, forms] of (simplifiedForms ??= readSimplifiedForms())) {
    const simplified = forms.find((form) => form.length === 1 && inUse.has(form));
    if (!simplified || inUse.has(char)) continue;
    table.traditional += char;
    table.simplified += simplified;
  }
  return table;
}
