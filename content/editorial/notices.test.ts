import { withNotices } from './notices';

const library = [
  {
    document: { id: 'doc' },
    toc: [],
    articles: [{ id: 'doc:1', textZh: '承租人' }],
  },
];
const notice = { zh: '注', en: 'Note' };

test.each([
  ['document', { documents: { other: notice }, provisions: [] }, 'no other'],
  ['article', { documents: {}, provisions: [{ on: ['doc:2'], ...notice }] }, 'no doc:2'],
])('refuses a notice for an unknown %s', (_, notices, message) => {
  expect(() => withNotices(library, notices)).toThrow(message);
});

test('refuses a second notice on one article', () => {
  const provisions = [notice, notice].map((each) => ({ on: ['doc:1'], ...each }));
  expect(() => withNotices(library, { documents: {}, provisions })).toThrow('doc:1 has two');
});
