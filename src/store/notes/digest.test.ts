import MarkdownIt from 'markdown-it';
import { openPack, PACK, provision } from '../../../test/pack';
import { nodeHost } from '../db/host.node';
import { openUserData } from '../db/user/userData';
import { readDocuments } from '../library/documents';
import { asList, asMarkdown, readDigest } from './digest';
import { newRecord } from './record';
import { writeRecord } from './records';

const WORDS = { title: 'Notes', states: { 'article-gone': 'gone', 'text-changed': 'changed' } };
let userData;
beforeEach(() => (userData = openUserData(nodeHost(PACK))));

async function add(id, fields, kind = 'note') {
  const { source, article } = await provision(id);
  await writeRecord(userData, { ...newRecord(kind, source, article, 'zh'), ...fields });
  return article;
}
async function digest(tag = null) {
  const pack = await openPack();
  const documents = await readDocuments(pack);
  return readDigest(
    { pack, userData },
    new Map(documents.map((source) => [source.id, source])),
    tag,
  );
}

test('is in the order of the law, with each quotation and citation, and can be of one tag', async () => {
  await add('cc-2020:1', { articleId: 'gone:1', body: '孤' });
  await add('contract-law-1999:107', { body: '旧' });
  const article = await add('cc-2020:1062', { body: '后', tags: ['甲'] });
  await add('cc-2020:99', {}, 'favourite');
  const all = await digest();
  expect(all.map(({ record }) => record.articleId)).toEqual([
    'cc-2020:99',
    'cc-2020:1062',
    'contract-law-1999:107',
    'gone:1',
  ]);
  expect(all[2].quoted).toContain('已废止');
  expect(asList(all, WORDS)).toMatch(/\[gone\]\n孤$/);
  expect(asList(await digest('甲'), WORDS)).toBe(
    `1. ${article.textZh}\n《中华人民共和国民法典》第一千零六十二条\n后`,
  );
});

test('a heading says that the law is repealed, though the note is older than that', async () => {
  await add('contract-law-1999:107', { reference: '《中华人民共和国合同法》第一百零七条' });
  expect(asMarkdown(await digest(), WORDS)).toContain(
    '## 《中华人民共和国合同法》（已废止）第一百零七条',
  );
});

test('in Markdown, what the user wrote stays text', async () => {
  const lines = [
    '# 标题',
    '<script>x</script> &amp;',
    '- a',
    '1. b',
    '2) c',
    '    code',
    '[x](javascript:y) ![i](u)',
    '*a* _b_ `c` ~~d~~',
    '---',
    '===',
    '> q',
    'a | b',
    ':-- | --',
    'end\\',
  ];
  await add('cc-2020:99', { body: lines.join('\n'), tags: ['<b>'] });
  const markdown = new MarkdownIt({ html: true });
  const [, body] = markdown.render(asMarkdown(await digest(), WORDS)).split('</blockquote>\n');
  const expected = lines.map((line) =>
    markdown.utils.escapeHtml(line).replace(/^ +/, '\u00A0'.repeat(4)),
  );
  expect(body).toBe(`<p>${expected.join('<br>\n')}</p>\n<p>#&lt;b&gt;</p>\n`);
});
