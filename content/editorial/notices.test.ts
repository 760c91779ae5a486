import { withNotices } from './notices';

const library = [
  {
    document: { id: 'doc' },
    toc: [],
    articles: [{ id: 'doc:1', textZh: '承租人', textEn: 'lessor' }],
  },
];
const notice = { zh: '注', en: 'Note' };

test.each([
  ['document', { documents: { other: notice }, provisions: [], omissions: {} }, 'no other'],
  ['article', { documents: {}, provisions: [], omissions: { 'doc:2': notice } }, 'no doc:2'],
])('refuses a notice for an unknown %s', (_, notices, message) => {
  expect(() => withNotices(library, notices)).toThrow(message);
});

test('refuses a notice that misquotes its article', () => {
  const quoting = (words) => ({
    documents: {},
    provisions: [],
    departures: { 'doc:1': { zh: '“承租人”', en: `It has “${words}”.` } },
  });
  expect(withNotices(library, quoting('lessor'))[0].articles[0].translationNoticeEn).toBe(
    'It has “lessor”.',
  );
  expect(() => withNotices(library, quoting('lessee'))).toThrow('doc:1 does not say “lessee”');
});
