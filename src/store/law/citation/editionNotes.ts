// Articles move between editions, so a missed word about the edition would open a wrong article.
import { hasChinese } from '../fold';
import { parseNumeral } from '../numerals';

export type Rule = [RegExp, string | ((...groups: string[]) => string)];

export const YEAR = '(?:19|20)\\d\\d';
const REVISED = '年?(?:第.次)?(?:修[正订](?:版本?)?|版本?| (?:revision|amendment|version|edition))';
export const EDITION = `${YEAR}(?:${REVISED}|年?(?:第.次)?)`;

export const DRAFT = '(?:修[正订])?草案|征求意见稿';
const EARLIER = 'old|former|previous|earlier|prior|original|pre-\\d{4}';
const AFTER_ARTICLE = '(?<=[条款项)]|\\d(?=[ ,])|law|code)[ ,]*';
const CLAUSE_END = '(?=[ ,;。]|$)';

const inDigits = (year: string): string => String(parseNumeral(year));
const inFull = (year: string): string => (Number(year) < 50 ? '20' : '19') + year;
const bracketed = (_: string, note: string): string =>
  hasChinese(note) ? `(${note})` : ` (${note})`;

/** The many ways to say "an earlier edition" become 旧 or "old". */
const EARLIER_EDITION: Rule[] = [
  [/[旧老](?:版本?的?|条文|法(?![\u3400-\u9fff]))|历史版本|(?<=[条款项] ?)原条文/g, '旧'],
  [/^(?:[以之]前|修法前|过去|原[来先])的?(?=[^ ,]+法》?第?\d)/g, '旧'],
  [new RegExp(`${AFTER_ARTICLE}\\(?修[正订改法]前\\)?${CLAUSE_END}`, 'g'), '(旧)'],
  // Of a text that is in force, only an earlier edition is repealed.
  [/\(已?(?:失效|废止)\)|(?<=[条款项])[ ,]*已(?:失效|废止)$/g, '(旧)'],
  [/ ?\(repealed\)|(?<=\d|law|code),? repealed$/g, ' (old)'],
  [/(?<=[法》])[原旧](?=第)|(?<=条)\(现为?第[^()]+条\)/g, '(旧)'],
  [new RegExp(`\\b(?:${EARLIER}) (?:version|edition)(?: of(?: the)?)?\\b`, 'g'), 'old'],
  [
    new RegExp(
      `\\b(?:${EARLIER}|repealed)(?=(?: (?!art|(?:the|of|in|to|under) )[a-z]+){1,5} (?:law|code|regulations?|provisions)\\b)`,
      'g',
    ),
    'old',
  ],
  [/\bbefore (?:the|its) (?:\d{4} )?(?:revision|amendment)\b|(?<=\()pre-\d{4}(?=\))/g, 'old'],
  [/^(?:former|old|ex)[ -]((?:art|§).* (?:law|code))$/g, '$1 (old)'],
];

/** Rewrites what is said of an edition to stand before the name, or in brackets. */
export const EDITIONS: Rule[] = [
  ...EARLIER_EDITION,
  [/(?:一九|二[〇○零])[〇○零一二三四五六七八九]{2}(?=年|版|修[正订])/g, inDigits],
  [/(?<!\d)\d\d(?=版)/g, inFull],
  [new RegExp(`(?<=[法典》])(${DRAFT})(?=》? ?第?\\d|》?第)`, 'g'), '($1)'],
  [new RegExp(`(法|典|条例|解释|规定|》) ?(${EDITION}) ?(?=第|\\d+条)`, 'g'), '$1($2)'],
  [
    new RegExp(
      `\\b(law|code|regulations?|provisions|china|prc)(?: of|,? as (?:amended|revised) in)? (${EDITION})\\b`,
      'g',
    ),
    '$1 ($2)',
  ],
  [
    new RegExp(`${AFTER_ARTICLE}(${YEAR}${REVISED}|旧|${DRAFT}|(?:old|draft)$)${CLAUSE_END}`, 'g'),
    bracketed,
  ],
];
