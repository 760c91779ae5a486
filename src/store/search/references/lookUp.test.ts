import { cases, lookUp, opening, short, summary } from '../../../../test/citedSummary';
import { hasChinese } from '../../law/fold';
import { documentIdOf } from '../../law/ids';
import { readArticles } from '../../library/articles';
import { readDocuments } from '../../library/documents';
import { toChineseNumeral } from '../../law/numerals';
import { referenceLine } from '../../law/quotation';
import { splitLines } from '../../law/structure';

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
      'found lending-2020:25': [
        '民间借贷规定（2020年第二次修正）第25条',
        '民间借贷规定25',
        '民间借贷司法解释第25条',
      ],
      'found personal-information-law-2021:13': [
        '个人信息保护法13',
        '个保法第13条',
        'Personal Information Protection Law art. 13',
      ],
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
      'ambiguous construction-1-2020:5': ['建工解释第5条'],
      'ambiguous security-2020:17': ['担度解释17'],
      'ambiguous rural-land-law-2018:9': ['农土承包法第9条'],
      'ambiguous lending-2020:25 and words': ['民间借贷25'],
      'ambiguous pay-when-paid-reply-2024:s1': ['背靠背条款批复第1条'],
      'found road-traffic-2020:13': ['道交解释13'],
      'found family-2-2025:8': ['婚家编解释二第8条'],
      'found contract-2023:65': ['合通解释65'],
      'found minutes-2019:17': ['九民纪要第17条'],
      'found labour-contract-law-2012:10': ['劳动合同法第10条'],
      'found 172': ['民法典总则第172条', '民法典第一编第七章第172条'],
      'found 577': ['PRC Civil Code Section 577', 'Art 577 PRC CC', 's. 577 of the Civil Code'],
      'found 1063(1)[3]': ['Art. 1063(3)', 'art. 1063, item (3)', '第1063条第三项'],
      'found 563(1)[4]': [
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
        'subparagraph (4) of the first paragraph of Article 563',
      ],
      'found 563(1)[2](1)[3](1)[4]': ['第563条第1款第2至4项', '第563条第1款第二项至第四项'],
      'found 563(1)[2](1)[4]': ['第563条第1款第（二）、（四）项', '563条1款2、4项'],
      'found 577; found 578; found 579; found 580': [
        '第577-580条',
        '第577条至第580条',
        '民法典577-580',
        'Arts. 577–580',
      ],
      'found 509; found 577': [
        '民法典第509、577条',
        '民法典第509和577条',
        '第509条，第577条',
        'Articles 509 and 577',
      ],
      'found 509(1); found 577': [
        '依照《中华人民共和国民法典》第五百零九条第一款、第五百七十七条之规定',
      ],
      'found 1064; found family-1-2020:34': ['民法典第1064条、婚姻家庭编解释一第34条'],
      'found security-2020:17; found security-2020:18': ['担保制度解释第17条和第18条'],
      'found 509; no-such-article 9999': ['民法典第509条、第9999条'],
      'found 577 and words': [
        '第五百七十七条　当事人一方不履行合同义务',
        'Article 577 Where a party fails',
        '违反民法典第577条',
      ],
      'found lending-2020:s0 and words': ['民间借贷司法解释'],
      'found security-2020:s0 and words': ['法释[2020]28号'],
      'found family-1-2020:s0; found family-2-2025:s0 and words': ['婚姻家庭编解释'],
      'found family-1-2020:s0 and words': ['婚姻家庭编解释1'],
      'no-such-article 9999': ['9999'],
      'no-such-article 0': ['0'],
      'no-such-article 1261': ['第一千二百六十一条'],
      'no-such-article 10之一': ['民法典第十条之一'],
      'found contract-law-1999:52': [
        '合同法第52条',
        '合同法52',
        '原合同法第52条',
        'Contract Law art. 52',
        'Article 52 of the Contract Law',
      ],
      'found contract-law-1999:52; found contract-law-1999:107; found property-law-2007:106': [
        '合同法第52条、第107条，物权法第106条',
      ],
      'found general-principles-2009:135': ['民法通则 135'],
      'found general-provisions-2017:10': ['民法总则第10条'],
      'found marriage-law-2001:17': ['PRC Marriage Law 17'],
      'other-edition 2015年民间借贷规定': ['2015年民间借贷规定第26条'],
      'other-edition 原民间借贷规定': ['原民间借贷规定第26条'],
      'other-edition 民间借贷规定（2015年）': ['民间借贷规定（2015年）第26条'],
      'other-edition 公司法（2018年修正）': ['《公司法》（2018年修正）第16条'],
      'not-held 婚姻法解释二': ['婚姻法解释二第24条'],
      'not-held 刑法; found 5': ['刑法第20条、民法典第5条'],
      'not-held 刑法': [
        '刑法第20条',
        '刑法20',
        '《刑法》第二十条',
        '刑法 第20条第3款',
        '刑法第20条、第21条',
      ],
      'not-held 德国民法典': ['德国民法典第823条'],
      'not-held 北京市物业管理条例': ['北京市物业管理条例第5条'],
      'not-held 合同法解释二': ['合同法解释二第26条'],
      'not-held 建工解释（二）': ['建工解释（二）第22条'],
      'not-held 担保法解释': ['担保法解释第5条'],
      'not-held Criminal Law': ['Criminal Law art. 20', 'Articles 20 and 21 of the Criminal Law'],
      'not-held German Civil Code': ['German Civil Code § 823'],
      'not-held 指导性案例2号': ['指导案例2号'],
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
        '第20条 刑法',
        '本法第五条、第六条',
        '合同第5条',
        '居住权',
        '最高人民法院',
        '民法典合同编第5条',
        '最高人民法院 5',
        '担保制度解释一',
        '指导案例175号 违约金',
        '《》',
        '1'.repeat(2001),
      ],
    }),
  )('%j: %s', async (query, expected) => {
    expect(await summary(query)).toBe(expected);
  });

  test('offers the article, and says so, where it lacks the unit', async () => {
    const { cited } = await lookUp('第563条第9款');
    expect(cited).toMatchObject([{ kind: 'found', isPartMissing: true, pinpoints: [] }]);
  });

  test.each(['预算法', '香港基本法'])('%s only ends like an ordinary word', async (law) => {
    expect(await summary(`${law}第16条`)).toBe(`not-held ${law}`);
  });

  test('gives an unknown name the nearest held ones, from their start', async () => {
    const [{ nearest }] = (await lookUp('北京市物业管理条例第5条')).cited;
    expect(nearest[0].id).toMatch(/^property-management-2018:/);
  });

  test('says how far a document goes, and how much of a range it leaves out', async () => {
    expect((await lookUp('担保制度解释72')).cited).toEqual([
      { kind: 'no-such-article', documentId: 'security-2020', number: '72', lastNumber: 71 },
    ]);
    const { cited, omitted } = await lookUp('第1条至第1260条');
    expect(cited.length + omitted).toBe(1260);
  });

  test('knows all nine repealed laws in both languages', async () => {
    const chinese = '婚姻法 继承法 民法通则 收养法 担保法 合同法 物权法 侵权责任法 民法总则';
    const english =
      'Marriage,Succession,General Principles of Civil,Adoption,Security,Contract,Real Right,Tort Liability,General Provisions of Civil';
    const repealed = await (
      await opening
    ).all("SELECT id || ':5' AS id FROM document WHERE type = 'repealed'");
    for (const names of [chinese.split(' '), english.split(',').map((name) => `${name} Law`)]) {
      const found = await Promise.all(names.map((law) => summary(`${law} §5`)));
      expect(found.sort()).toEqual(repealed.map(({ id }) => `found ${id}`).sort());
    }
  });

  test('gives an old article with today’s', async () => {
    const [{ successors }] = (await lookUp('合同法第52条')).cited;
    expect(successors.map(short)).toEqual(expect.arrayContaining(['146', '153', '154']));
    const { cited } = await lookUp('合同法第52条、第107条，物权法第106条');
    expect(cited.slice(1).map((old) => short(old.successors[0]))).toEqual(['577', '311']);
  });

  test('finds any article of the Code in digits or numerals, and none beyond it', async () => {
    for (let number = 1; number <= 1400; number += number % 100 < 12 ? 1 : 7) {
      const expected = number <= 1260 ? `found ${number}` : `no-such-article ${number}`;
      for (const query of [`${number}`, `第${toChineseNumeral(number)}条`, `Art. ${number}`]) {
        expect(await summary(query)).toBe(expected);
      }
    }
  });

  test('leads the reference lines that the app copies back to their text', async () => {
    const pack = await opening;
    const sources = await readDocuments(pack);
    const rows = await pack.all(`
      SELECT id FROM article WHERE position % 9 = 0 OR notice IS NOT NULL
        OR position IN (SELECT min(position) FROM article GROUP BY document_id)`);
    const articles = await readArticles(
      pack,
      rows.map(({ id }) => id),
    );
    for (const row of Object.values(articles)) {
      const source = sources.find(({ id }) => id === documentIdOf(row.id));
      for (const [lang, text] of [
        ['zh', row.textZh],
        ['en', row.textEn],
      ]) {
        if (!text || (lang === 'en' && source.type === 'code' && !row.number)) continue;
        const line = referenceLine(source, row, lang, splitLines(text).at(-1));
        const { cited, isWhole } = await lookUp(line);
        const [{ article, isPartMissing } = {}] = cited;
        const citesRow = row.number || (source.type === 'case' && row.numberLabel);
        const id = citesRow ? article?.id : article?.id.split(':')[0];
        expect([line, isWhole, id, isPartMissing]).toEqual([
          line,
          true,
          citesRow ? row.id : source.id,
          false,
        ]);
      }
    }
  }, 60_000);

  test('knows every text by each of its names', async () => {
    const names = await (
      await opening
    ).all(`
      SELECT id, last_number AS last, name FROM document JOIN (
        SELECT document_id, name FROM document_name
        UNION SELECT id, short_title FROM document UNION SELECT id, title_zh FROM document
        UNION SELECT id, title_en FROM document UNION SELECT id, short_title_en FROM document
      ) ON document_id = id WHERE last_number`);
    const wrong = [];
    for (const { id, name, last } of names) {
      const query = hasChinese(name) ? `${name}第${last}条` : `${name}, art. ${last}`;
      const said = await summary(query);
      if (!said.split(' ').includes(short({ id: `${id}:${last}` })))
        wrong.push(`${query}: ${said}`);
    }
    expect(wrong).toEqual([]);
  }, 60_000);
});
