// Rewrites the ways in which lawyers type a reference into the one that statutes print.
import { NUMERAL_CHARACTERS } from '../numerals';
import { EDITIONS, YEAR, type Rule } from './editionNotes';
import { englishNumber } from './english';

export const NUMERAL = `(?:\\d+|[${NUMERAL_CHARACTERS}]+)`;

const ARTICLE = '(?:\\bart(?:icle)?s?\\.?|§) ?';
const DIVISION = '(?:book|part|chapter) (?:\\d+|[ivx]+|one|two|three|four|five|six|seven)\\b';
const BOOK =
  '(?:contracts?|property|real rights?|personality rights?|marriage and family|succession|torts?(?: liability)?) (?:book|part)|general (?:part|provisions)';

/** The (iv) or (d) of an item. */
function itemNumber(letters: string): number {
  return /^[ivx]+$/.test(letters)
    ? englishNumber(letters.toUpperCase())
    : parseInt(letters, 36) - 9;
}

const SPELLINGS: Rule[] = [
  [/\b(?:artikel|art[ií]culo|article no\.?) ?(?=\d)/g, 'article '],
  [/\bclause (?=\d+(?:\(\w+\))* of .*\b(?:code|law)\b)/g, 'article '],
  [/(?<=^|[a-z,)] )ss?\.? (?=\d+(?:[(,-]|$| of | [a-z ]+ (?:act|code|law)\b))/g, '§'],
  [
    /\b(art(?:icle|\.)) ([ivx]+)\b(?=(?:\(\w\))*[a-z ]* (?:convention|constitution|gatt))/g,
    (_, word, numeral) => `${word} ${englishNumber(numeral.toUpperCase())}`,
  ],
  [new RegExp(`(${ARTICLE}\\d+)\\.([1-9]\\d?)\\.([1-9]\\d?)\\b`, 'g'), '$1($2)($3)'],
  [new RegExp(`(${ARTICLE}\\d+)\\.([1-9]\\d?)\\b`, 'g'), '$1($2)'],
  [/(?<=\d\) ?)\(([a-z]|[ivx]{2,4})\)/g, (_, letters) => `(${itemNumber(letters)})`],
  [/(?<=§ ?\d+) ([iv]+)(?= [a-z]+$)/g, (_, numeral) => `(${englishNumber(numeral.toUpperCase())})`],
  [/(?<=§ ?\d+)[a-z](?= [a-z]gb\b)/g, ''],
  [
    new RegExp(
      `(?<=(?:code|law|china|prc) of )(?:\\d\\d? [a-z]+|[a-z]+ \\d\\d?),? (?=${YEAR})`,
      'g',
    ),
    '',
  ],
  [/(?<=\d,? )abs\.? ?(?=\d)/g, 'para. '],
  [
    /(?<=para(?:graph|\.)? ?\(?\d+\)?,? )(?:n[or]\.?|point|sub-?para(?:graph|\.)?) ?(?=\(?\d)/g,
    'item ',
  ],
  [
    /\b(?:item|sub-?paragraph) (\(?\d+\)?)(?:,| of) (?=paragraph \d+(?:,| of) art|art)/g,
    'subparagraph $1 of ',
  ],
  [/(?<![\d)],? ?)\bpara(?:graph|\.) ?(\d+)(?:,| of) (?=art)/g, 'paragraph $1 of '],
  // An article's number is enough, without its Book.
  [new RegExp(`, ${DIVISION}(?: \\([a-z ]+\\))?(?=(?:, ${DIVISION})*,? ${ARTICLE}\\d)`, 'g'), ''],
  [
    new RegExp(
      `(?<=[\\d)])(?:(?:,| of| in) (?:the )?(?:${DIVISION}|${BOOK}))+(?= of (?:the )?(?:\\w+ )?civil code)`,
      'g',
    ),
    '',
  ],
  [
    /(?<=民法典》? ?(?:..{1,3}编)?)(?:通则|附则|[^第解释 ,、]{2,8}章)(?=》? ?第?\d|》?第.{1,9}条)/g,
    '',
  ],
  [new RegExp(`弟(?=${NUMERAL}条)`, 'g'), '第'],
  [new RegExp(`(纪要》?第${NUMERAL})[点段]`, 'g'), '$1条'],
  [/(?<=[典法》] ?第?(?:\d+[、/ ])*\d{3,4})[/ ](?!(?:19|20)\d\d)(?=\d{3,4}(?:[、/ 条]|$))/g, '、'],
  [
    new RegExp(`(?<=民法典|解释[一二]?)(?!${YEAR})(\\d{2,4})(?=[ ,;+(][^第年版条款项 -~]|$)`, 'g'),
    '第$1条',
  ],
];

const SHORTHAND: Rule[] = [
  [/((?:\bart(?:icle|\.)?|第) ?1),(?=\d{3}\b)/g, '$1'],
  // 577-80 is 577 to 580.
  [/((?:\bart(?:icle)?s?\.?|§|第) ?)(\d{1,2})(\d\d)-(?=\d\d\b)/g, '$1$2$3-$2'],
  [/(?<=\d) (?:vs\.?|versus) (?=\d|art)/g, ' and '],
  [/(?<=\d) (?:et seq|ff)\b\.?/g, ''],
  // Alone, Section 2 is a division.
  [/(?!^section \d+$)\b(?:sections?|sec\.?|s\.) ?(?=\d)/g, '§'],
  [new RegExp(`第 ?(\\(?${NUMERAL}\\)?) ?(?=[条款项、])`, 'g'), '第$1'],
  [new RegExp(`(${NUMERAL}) (?=[条款项])`, 'g'), '$1'],
  [
    new RegExp(
      `([条款]),? ?第?(?=\\(?${NUMERAL}\\)?(?:[款项]|[、至-]\\(?${NUMERAL}\\)?[款项]))`,
      'g',
    ),
    '$1第',
  ],
  [new RegExp(`([条款]) ?第?(\\([${NUMERAL_CHARACTERS}]+\\))(?![项、至])`, 'g'), '$1第$2项'],
  [new RegExp(`([条款项\\d]) ?([、,;至到和及~-]?) ?(?=第${NUMERAL})`, 'g'), '$1$2'],
];

/** Takes a folded query. */
export function spellOut(query: string): string {
  return [...SPELLINGS, ...EDITIONS, ...SHORTHAND].reduce(
    (text, [short, full]) => text.replace(short, full as string),
    query,
  );
}
