import * as fc from 'fast-check';
import { placesAbroad } from '../../../../content/search/places';
import { openPack } from '../../../../test/pack';
import { cleanQuery, foldText } from '../../law/fold';
import { NUMERAL_CHARACTERS, numeralReadings, toChineseNumeral } from '../../law/numerals';
import { readCatalogue } from './catalogue';
import { lookUp } from './lookUp';

const opening = openPack().then(async (pack) => ({ pack, catalogue: await readCatalogue(pack) }));
const SEED = {
  seed: Number(process.env.FUZZ_SEED ?? 1260),
  numRuns: Number(process.env.FUZZ_RUNS ?? 1500),
};

async function read(raw) {
  const { pack, catalogue } = await opening;
  const typed = cleanQuery(raw);
  const { cited, isWhole } = await lookUp(pack, catalogue, typed, foldText(typed));
  const found = cited.flatMap((one) => (one.kind === 'found' ? one.article : []));
  return { found, opened: isWhole && cited.length === 1 ? found[0] : undefined };
}

const NAMES = {
  民法典: 'cc-2020',
  担保制度解释: 'security-2020',
  合同法: 'contract-law-1999',
  民事诉讼法: 'procedure-law-2023',
};
const OTHER_NAMES = [
  '刑法',
  '德国民法典',
  '台湾地区民法',
  '某市物业管理条例',
  '本合同',
  '婚姻法解释二',
  '原担保制度解释',
  '2004年担保制度解释',
];
const PIECES = [
  ...Object.keys(NAMES),
  ...OTHER_NAMES,
  ...'第条款项编章之至到和及、，。；-~()（）《》“” §.%年零一二三十百千',
  ...[
    'art. ',
    'Articles ',
    ' and ',
    ' of the ',
    'Civil Code',
    'Section ',
    'paragraph ',
    '根据',
    '规定',
    '指导案例',
    '号',
  ],
];
const soup = fc
  .array(
    fc.oneof(
      fc.constantFrom(...PIECES),
      fc.nat(1400).map(String),
      fc.nat(1400).map((n) => `第${n}条`),
    ),
    { maxLength: 9 },
  )
  .map((pieces) => pieces.join(''));

const number = fc.integer({ min: 1, max: 70 });
const written = (value) =>
  fc.constantFrom(
    `第${value}条`,
    `第${toChineseNumeral(value)}条`,
    `第 ${value} 条`,
    `${value}条`,
    ` art. ${value}`,
  );
const decorated = fc.tuple(
  fc.constantFrom('', '根据', '“', ' '),
  fc.boolean(),
  fc.constantFrom('', '之规定', '。', '，'),
);

test('never throws, whatever is typed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(soup, fc.string({ unit: 'binary' })),
      async (text) => void (await read(text)),
    ),
    SEED,
  ));

test('opens only an article whose number, and whose text, the query names', () =>
  fc.assert(
    fc.asyncProperty(soup, async (text) => {
      const { opened } = await read(text);
      if (!opened?.number || !/\d|[条百千]/.test(text)) return;
      const numerals = text.match(new RegExp(`\\d+|[${NUMERAL_CHARACTERS}]+`, 'g')) ?? [];
      expect(numerals.flatMap(numeralReadings)).toContain(opened.number);
      const [name] = Object.entries(NAMES).find(([, id]) => opened.id.startsWith(`${id}:`));
      if (name !== '民法典') expect(text.replace(/[^\u4e00-\u9fff]/g, '')).toContain(name);
      for (const other of OTHER_NAMES) expect(text).not.toContain(other);
    }),
    SEED,
  ));

test('reads a citation the same however it is written, and never for another law', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(NAMES), ...OTHER_NAMES),
      number.chain((value) => fc.tuple(fc.constant(value), written(value))),
      decorated,
      async (name, [value, provision], [before, hasMarks, after]) => {
        const { found, opened } = await read(
          before + (hasMarks && NAMES[name] ? `《${name}》` : name) + provision + after,
        );
        if (NAMES[name]) expect(opened?.id).toBe(`${NAMES[name]}:${value}`);
        else expect(found).toEqual([]);
      },
    ),
    SEED,
  ));

test('gives each article of a list to the law named last', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom(...Object.keys(NAMES), ...OTHER_NAMES),
          fc.array(number, { minLength: 1, maxLength: 3 }),
        ),
        { minLength: 1, maxLength: 4 },
      ),
      fc.constantFrom('、', '，', '；', '和', '以及'),
      async (lists, joint) => {
        const text = lists
          .map(([name, values]) => name + values.map((value) => `第${value}条`).join('、'))
          .join(joint);
        const ids = lists.flatMap(([name, values]) =>
          NAMES[name] ? values.map((value) => `${NAMES[name]}:${value}`) : [],
        );
        expect((await read(text)).found.map(({ id }) => id)).toEqual([...new Set(ids)]);
      },
    ),
    SEED,
  ));

test('finds none of our articles where a place abroad stands by the name', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...placesAbroad()),
      fc.constantFrom('民法典', '《公司法》', 'Civil Code', 'Company Law'),
      number.chain(written),
      fc.nat(5),
      async (place, name, provision, form) => {
        const text = [
          `${name}${provision} (${place})`,
          `${name}${provision}，${place}`,
          `${name}（${place}）${provision}`,
          `${place} ${name}${provision}`,
          `[${place}]${name}${provision}`,
          `Article 5 of the ${name} (${place}, 2020)`,
        ][form];
        expect([text, (await read(text)).found]).toEqual([text, []]);
      },
    ),
    SEED,
  ));
