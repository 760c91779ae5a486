import { PACK_FILE } from '../../../../content/paths';
import { nodeHost } from '../../db/host.node';
import { toChineseNumeral } from '../../law/numerals';
import { referenceLine } from '../../law/quotation';
import { splitLines } from '../../law/structure';
import { openSearch } from '../engine';

const opening = nodeHost(PACK_FILE).openPack(() => {});
const engine = opening.then(openSearch);
const lookUp = async (query) => (await engine).lookUp(query);

async function summary(query) {
  const outcome = await lookUp(query);
  const ids = outcome.articles?.map((article) => article.id.replace('cc-2020:', ''));
  return [outcome.kind, ...(ids ?? []), outcome.law].filter(Boolean).join(' ');
}

const cases = (table) =>
  Object.entries(table).flatMap(([expected, queries]) => queries.map((query) => [query, expected]));

describe('lookUp', () => {
  test.each(
    cases({
      'found 1062': [
        '1062',
        '１０６２',
        ' 第 1062 条 ',
        '1062条',
        '第1062',
        '第一千零六十二条',
        '第一千六十二条',
        '一千零六十二',
        '第一〇六二条',
        '第一千零六十二條',
        '第⼀千零六⼗⼆条',
        'Art. 1062',
        'art1062',
        'Article 1,062',
        'article 1062',
        '§1062',
        '§ 1062.',
        '民法典1062',
        '民法典 1062',
        '《民法典》1062条。',
        '（民法典第1062条）',
        '“民法典第1062条”',
        '《中华人民共和国民法典》第1062条',
        '《中華人民共和國民法典》第１０６２條',
        '根据《民法典》第一千零六十二条之规定，',
        '我国民法典第1062条的规定',
        '民法典婚姻家庭编第1062条',
        'Civil Code art. 1062',
        'Civil Code 1062',
        'PRC Civil Code, Article 1062',
        'Article 1062 of the Civil Code',
        'Article 1062 of the Civil Code of the People’s Republic of China',
        '\ufeff第10\u200b62条\u200e\n',
      ],
      'found 1017': ['第一千零十七条'],
      'found 111': ['第一百十一条'],
      'found 200': ['第两百条', '第兩百條'],
      'found 10': ['第十条', '十条'],
      'found 5': ['5', '005'],
      'found security-2020:17': [
        '担保制度解释17',
        '担保制度解释第十七条',
        '民法典担保制度司法解释 第17条',
        '擔保制度解釋17',
        '《最高人民法院关于适用〈中华人民共和国民法典〉有关担保制度的解释》第十七条',
        '最高人民法院关于适用《中华人民共和国民法典》有关担保制度的解释第17条',
        '最高法关于适用<民法典>有关担保制度的解释17',
        '法释〔2020〕28号第17条',
      ],
      'found family-1-2020:24': [
        '婚姻家庭编解释一第24条',
        '婚姻家庭编解释一24',
        '婚姻家庭编解释(一)24',
        '婚姻家庭编解释（一）第二十四条',
        '婚姻家庭编解释1第24条',
        '婚姻家庭编解释1 24',
      ],
      'found family-2-2025:5': ['婚姻家庭编司法解释二第五条'],
      'found lending-2020:25': ['民间借贷规定25', '民间借贷司法解释第25条'],
      'found personal-information-law-2021:13': ['个人信息保护法13', '个保法第13条'],
      'found guiding-175:s0': [
        '指导案例175号',
        '指导性案例第175号',
        '最高人民法院175号指导案例',
        'Guiding Case No. 175',
        '指导案例175号：江苏省泰州市人民检察院诉王小朋等59人生态破坏民事公益诉讼案',
      ],
      'found guiding-175:s2': ['指导性案例175号，裁判要点'],
      'ambiguous 1001 1100': ['第一千一条'],
      'ambiguous 1003': ['第一千三条'],
      'ambiguous family-1-2020:5 family-2-2025:5': ['婚姻家庭编解释第5条', '婚姻家庭编解释 5'],
      'ambiguous family-1-2020:20 family-2-2025:10 family-2-2025:20': ['婚姻家庭编解释二十条'],
      'ambiguous construction-1-2020:5': ['建工解释第5条', '建设工程司法解释一第5条'],
      'ambiguous security-2020:17': ['担保解释17'],
      'ambiguous rural-land-law-2018:9': ['土地承包法第9条'],
      'ambiguous family-2-2025:5': ['解释二第5条'],
      'ambiguous pay-when-paid-reply-2024:s1': ['背靠背条款批复第1条'],
      'no-such-article': ['9999', '0', '2021', '第一千二百六十一条', '9'.repeat(30)],
      'repealed 中华人民共和国合同法': [
        '合同法第52条',
        '合同法52',
        '《中华人民共和国合同法》第五十二条第五项',
      ],
      'repealed 中华人民共和国民法通则': ['民法通则 135'],
      'repealed 中华人民共和国民法总则': ['民法总则第10条'],
      'repealed Contract Law of the People’s Republic of China': [
        'Contract Law art. 52',
        'Article 52 of the Contract Law',
      ],
      'repealed Marriage Law of the People’s Republic of China': ['PRC Marriage Law 17'],
      'repealed General Principles of Civil Law of the People’s Republic of China': [
        'General Principles of the Civil Law, Article 5',
      ],
      'not-held 刑法': ['刑法第20条', '刑法20', '《刑法》第二十条', '刑法 第20条第3款'],
      'not-held 劳动合同法': ['劳动合同法第10条'],
      'not-held 德国民法典': ['德国民法典第823条'],
      'not-held 北京市物业管理条例': ['北京市物业管理条例第5条'],
      'not-held 合同法解释二': ['合同法解释二第26条'],
      'not-held 建工解释（二）': ['建工解释（二）第22条'],
      'not-held 担保法解释': ['担保法解释第5条'],
      'not-held 九民纪要': ['九民纪要第17条'],
      'not-held Criminal Law': ['Criminal Law art. 20', 'Article 20 of the Criminal Law'],
      'not-held German Civil Code': ['German Civil Code § 823'],
      'not-held 指导性案例24号': ['指导案例24号'],
      none: [
        '',
        '第条',
        '第十十条',
        '十',
        '第三',
        '第三人',
        '三十日',
        '1月1日',
        '10%',
        '1.5',
        '(1)',
        '30 days',
        'within 30',
        'part 5',
        'applicable law 5',
        'Article 5 provides',
        '违约金 30',
        '违约金 第585条',
        '违法 30',
        '按照30',
        '的30',
        '-5',
        'Section 2',
        '合同规定 30',
        '解释 30',
        'civil 5',
        '另有规定 30',
        '本法第五条',
        '违反民法典第5条',
        '第5条、第6条',
        '第133条之一',
        '民法典',
        '民法典合同编第5条',
        '最高人民法院 5',
        '担保制度解释一',
        '婚姻家庭编解释1',
        '婚姻家庭编解释二',
        '指导案例175号 违约金',
        '《》',
        '1'.repeat(2001),
      ],
    }),
  )('%j: %s', async (query, expected) => {
    expect(await summary(query)).toBe(expected);
  });

  test.each([
    '第五百六十三条第一款第四项',
    '第563条第1款第（四）项',
    '563条1款4项',
    '第563条第(四)项',
    '第563条（四）',
    '第563條第1款第4項',
    'Art. 563(1)(4)',
    '563(1)(4)',
    'Article 563, paragraph 1, item 4',
    'Article 563(1)(4) of the Civil Code',
  ])('%s marks that item', async (query) => {
    expect(await lookUp(query)).toEqual({
      kind: 'found',
      articles: [expect.objectContaining({ id: 'cc-2020:563' })],
      pinpoint: { paragraph: 1, item: 4 },
    });
  });

  test('opens the article, and says so, where it lacks the unit', async () => {
    const outcome = await lookUp('第563条第9款');
    expect(outcome).toMatchObject({ kind: 'found', missingPinpoint: { paragraph: 9 } });
    expect(outcome.pinpoint).toBeUndefined();
  });

  test.each(['公司法', '预算法', '香港基本法'])(
    '%s only ends like an ordinary word',
    async (law) => {
      expect(await lookUp(`${law}第16条`)).toEqual({ kind: 'not-held', law });
    },
  );

  test.each([
    ['民间借贷司法解释', ['lending-2020:s0']],
    ['法释[2020]28号', ['security-2020:s0']],
    ['婚姻家庭编解释', ['family-1-2020:s0', 'family-2-2025:s0']],
    ['住房租赁条例', ['housing-rental-2025:1']],
    [
      '依照《中华人民共和国民法典》第五百零九条第一款、第五百七十七条之规定',
      ['cc-2020:509', 'cc-2020:577'],
    ],
    ['担保制度解释第17条和第18条', ['security-2020:17', 'security-2020:18']],
    ['Articles 577 and 584', ['cc-2020:577', 'cc-2020:584']],
    ['第五百七十七条　当事人一方不履行合同义务', ['cc-2020:577']],
    ['Article 577 Where a party fails', ['cc-2020:577']],
    ['刑法第20条、第21条', []],
    ['合同法第52条、第54条', []],
    ['第20条 刑法', []],
    ['Articles 5 and 6 of the Criminal Law', []],
    ['本法第五条、第六条', []],
    ['居住权', []],
    ['最高人民法院', []],
  ])('offers for %s: %j', async (query, ids) => {
    expect((await (await engine).offers(query)).map(({ id }) => id)).toEqual(ids);
  });

  test('says how far a document goes', async () => {
    expect(await lookUp('担保制度解释72')).toEqual({
      kind: 'no-such-article',
      documentTitle: '担保制度解释',
      number: 72,
      lastNumber: 71,
    });
  });

  test('knows all nine repealed laws in both languages', async () => {
    const chinese = '婚姻法 继承法 民法通则 收养法 担保法 合同法 物权法 侵权责任法 民法总则';
    const english =
      'Marriage,Succession,General Principles of Civil,Adoption,Security,Contract,Real Right,Tort Liability,General Provisions of Civil';
    for (const law of [...chinese.split(' '), ...english.split(',').map((name) => `${name} Law`)]) {
      expect(await lookUp(`${law} §5`)).toEqual({
        kind: 'repealed',
        law: expect.stringContaining(law),
      });
    }
  });

  test('finds any article of the Code in digits or numerals, and none beyond it', async () => {
    for (let number = 1; number <= 1400; number++) {
      const expected = number <= 1260 ? `found ${number}` : 'no-such-article';
      for (const query of [`${number}`, `第${toChineseNumeral(number)}条`, `Art. ${number}`]) {
        expect(await summary(query)).toBe(expected);
      }
    }
  });

  test('leads every reference line that the app copies back to its text', async () => {
    const rows = await (
      await opening
    ).all(`
      SELECT article.id, document_id AS documentId, type, title_zh AS titleZh, title_en AS titleEn,
        short_title AS shortTitle, number, number_label AS numberLabel, text_zh AS textZh,
        text_en AS textEn
      FROM article JOIN document ON document.id = document_id`);
    for (const row of rows) {
      for (const [lang, text] of [
        ['zh', row.textZh],
        ['en', row.textEn],
      ]) {
        if (!text || (lang === 'en' && row.type === 'code' && !row.number)) continue;
        const line = referenceLine(row, row, lang, splitLines(text).at(-1));
        const { kind, articles, missingPinpoint } = await lookUp(line);
        const citesRow = row.number || (row.type === 'case' && row.numberLabel);
        const id = citesRow ? articles?.[0].id : articles?.[0].id.split(':')[0];
        expect([line, kind, id, missingPinpoint]).toEqual([
          line,
          'found',
          citesRow ? row.id : row.documentId,
          undefined,
        ]);
      }
    }
  });

  test('knows every document by its short title', async () => {
    const documents = await (
      await opening
    ).all(`SELECT document_id AS id, short_title AS title, max(number) AS last
           FROM article JOIN document ON document.id = document_id
           WHERE number GROUP BY document_id`);
    for (const { id, title, last } of documents) {
      expect((await lookUp(`${title}${last}`)).articles.map((a) => a.id)).toEqual([
        `${id}:${last}`,
      ]);
    }
  });
});
