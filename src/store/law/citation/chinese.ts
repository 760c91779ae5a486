import { foldText } from '../fold';
import { NUMERAL_CHARACTERS, parseNumeral } from '../numerals';
import type { Span } from '../types';
import type { DivisionKind, DivisionStep, Locator, Member, Reference, Source } from './reference';
import type { KnownNames } from './names';
import { sourceBefore } from './sourceBefore';

/** The two ladders of units, each from the outside in. */
const DIVISION_UNITS = ['编', '分编', '章', '节'];
const ARTICLE_UNITS = ['条', '款', '项'];
const DIVISION_KINDS: DivisionKind[] = ['book', 'part', 'chapter', 'section'];

const NUMBER = `[（(]?(?:[0-9０-９]+|[${NUMERAL_CHARACTERS}]+)[）)]?`;
const ARTICLE_WORD = '条(?![件款例约文])';
const UNIT = `分编|编|章|节|${ARTICLE_WORD}|款|项`;
const RANGE_WORD = '至|到|[-~—]';
const SEPARATOR = `[、，,]|以及|或者|[和及或与]|${RANGE_WORD}`;

// The lookahead lends a unit to the members that drop theirs, as in 第五、六条.
const NUMBERED_STEP = new RegExp(
  `(第)?(${NUMBER})(?:(${UNIT})(之[${NUMERAL_CHARACTERS}]+)?|(?=(?:(?:${SEPARATOR})第?${NUMBER})+(${UNIT})))`,
  'y',
);
// The titles of interpretations name Books too: …《民法典》合同编通则若干问题的解释.
const TITLED_STEP =
  /(?:(总则|物权|合同|人格权|婚姻家庭|继承|侵权责任)编|(通则))(?!(?:通则)?(?:若干问题)?的?(?:司法)?解释)/y;
// 条 is also a measure word (该条道路, 民法典1260条), so some uses need the next words to tell.
const AS_A_PROVISION = '第|[的之所]?规定|所称|中的|关于|同时|明确';
const RELATIVE_STEP = new RegExp(`前${ARTICLE_WORD}|该条(?=${AS_A_PROVISION})|本[编章]`, 'y');
const FOLLOWS_A_PROVISION = new RegExp(AS_A_PROVISION, 'y');
const NEXT_MEMBER = new RegExp(SEPARATOR, 'y');
/** Items of one paragraph may each take a noun: 第一项规定的财产或者第五项规定的建筑物. */
const NEXT_ITEM = new RegExp(`规定的[^，。；条款]{1,8}?(?:或者|和)(?=第${NUMBER}项)`, 'y');
const CLOSES_RANGE = new RegExp(`^(?:${RANGE_WORD})$`);

/** One number and its unit, such as 第三款, or a word that stands for them, such as 前条. */
interface Step extends Span {
  unit: string;
  number: number | null;
  /** It was written with 第. */
  ordinal?: boolean;
  numeral?: string;
  /** Its unit stands after a later member of its list. */
  borrowsUnit?: boolean;
  title?: string;
  relative?: string;
}

function matchAt(pattern: RegExp, line: string, start: number): RegExpExecArray | null {
  pattern.lastIndex = start;
  return pattern.exec(line);
}

function stepAt(line: string, start: number): Step | undefined {
  const spanOf = (text: string): Span => ({ start, end: start + text.length });

  const numbered = matchAt(NUMBERED_STEP, line, start);
  if (numbered) {
    const [text, ordinal, written = '', unit, inserted = '', lentUnit = ''] = numbered;
    // 第五条之一 is an article inserted after article 5, and no text of ours has one.
    const numeral = foldText(written).replace(/[()]/g, '') + inserted;
    return {
      ...spanOf(text),
      unit: unit ?? lentUnit,
      number: parseNumeral(numeral),
      numeral,
      ordinal: Boolean(ordinal),
      borrowsUnit: !unit,
    };
  }
  const titled = matchAt(TITLED_STEP, line, start);
  if (titled) {
    const [text, book, part] = titled;
    return { ...spanOf(text), unit: book ? '编' : '分编', number: null, title: book ?? part };
  }
  const relative = matchAt(RELATIVE_STEP, line, start)?.[0];
  if (!relative) return undefined;
  return { ...spanOf(relative), unit: relative.charAt(1), number: null, relative };
}

function isInside(inner: Step, outer: Step): boolean {
  return [DIVISION_UNITS, ARTICLE_UNITS].some(
    (units) => units.includes(outer.unit) && units.indexOf(inner.unit) > units.indexOf(outer.unit),
  );
}

/** The steps that go inward from `first`: 第五条, 第一款, 第二项. */
function stepsFrom(line: string, first: Step): Step[] {
  const next = stepAt(line, first.end);
  const goesInward = next && (next.ordinal || next.title) && isInside(next, first);
  return goesInward ? [first, ...stepsFrom(line, next)] : [first];
}

function divisionStep({ unit, number, title, relative }: Step): DivisionStep {
  const kind = DIVISION_KINDS[DIVISION_UNITS.indexOf(unit)] ?? 'book';
  if (relative) return { kind, enclosing: true };
  return title ? { kind, title } : { kind, number };
}

function locatorOf(path: Step[]): Locator {
  const [article, paragraph, item] = ARTICLE_UNITS.map((unit) =>
    path.find((step) => step.unit === unit),
  );
  if (!article) return { type: 'division', path: path.map(divisionStep) };
  const relative = article.relative === '前条' ? 'preceding' : 'aforesaid';
  return {
    type: 'article',
    number: article.relative ? relative : article.number,
    numeral: article.numeral,
    pinpoint: { paragraph: paragraph?.number ?? undefined, item: item?.number ?? undefined },
  };
}

/** 第五百七十七、八条 is 577 and 578: a lone digit that follows on shares the tens before it. */
function withSharedTens(step: Step, last: Step): Step {
  const [before, digit] = [last.number ?? 0, step.number ?? 0];
  const followsOn =
    last.borrowsUnit && !step.ordinal && before > 10 && digit < 10 && digit > before % 10;
  if (!followsOn) return step;
  const number = before - (before % 10) + digit;
  return { ...step, number, numeral: String(number) };
}

/** The first step of the member that follows `path` in a list, if there is one. */
function nextInList(line: string, path: Step[]): { step: Step; separator: string } | undefined {
  const last = path.at(-1);
  if (!last) return undefined;
  const nextItem = last.unit === '项' ? matchAt(NEXT_ITEM, line, last.end) : null;
  // An article may follow its chapter directly: 第六章第一百四十三条.
  const separator = (nextItem ?? matchAt(NEXT_MEMBER, line, last.end))?.[0] ?? '';
  const step = stepAt(line, last.end + separator.length);
  if (!step || step.relative) return undefined;

  // Without 第 a number may be a mere count, as in 第五条和三项原则.
  const repeatsUnit =
    last.borrowsUnit || (/[、至-]/.test(separator) && path.some(({ unit }) => unit === step.unit));
  if (!step.ordinal && !step.title && !repeatsUnit) return undefined;
  const needsArticle = ARTICLE_UNITS.indexOf(step.unit) > 0;
  return needsArticle && !ARTICLE_UNITS.includes(last.unit)
    ? undefined
    : { step: withSharedTens(step, last), separator };
}

function membersFrom(line: string, first: Step, outer: Step[] = [], separator = ''): Member[] {
  const path = [...outer.filter((step) => isInside(first, step)), ...stepsFrom(line, first)];
  const member = {
    start: first.start,
    end: path.at(-1)?.end ?? first.end,
    locator: locatorOf(path),
    closesRange: CLOSES_RANGE.test(separator),
  };
  const next = nextInList(line, path);
  return next ? [member, ...membersFrom(line, next.step, path, next.separator)] : [member];
}

/** The list of articles that starts at an index, whatever stands before it. */
export function chineseArticlesAt(line: string, index: number): Member[] {
  const first = stepAt(line, index);
  return first?.unit === '条' && !first.relative ? membersFrom(line, first) : [];
}

function referenceAt(line: string, index: number, names: KnownNames): Reference | undefined {
  const first = stepAt(line, index);
  if (!first || ARTICLE_UNITS.indexOf(first.unit) > 0) return undefined;

  const relativeSource: Source = { type: first.relative === '该条' ? 'aforesaid' : 'own' };
  const { source, start } = first.relative
    ? { source: relativeSource, start: index }
    : sourceBefore(line.slice(0, index), names);
  if (!first.ordinal && !first.relative) {
    const isCited = first.title ?? matchAt(FOLLOWS_A_PROVISION, line, first.end);
    if (source.type !== 'named' || !isCited) return undefined;
  }

  const [head, ...rest] = membersFrom(line, first);
  if (!head) return undefined;
  const members = [{ ...head, start }, ...rest];
  return { start, end: (rest.at(-1) ?? head).end, source, members };
}

/**
 * Finds the references in one line of Chinese. `names` are the names that may stand without 《》,
 * since nothing else shows where such a name begins.
 */
export function findChineseReferences(line: string, names: KnownNames): Reference[] {
  const references: Reference[] = [];
  for (let index = 0; index < line.length;) {
    const reference = referenceAt(line, index, names);
    if (reference) references.push(reference);
    index = reference?.end ?? index + 1;
  }
  return references;
}
