import { withNotices } from './notices';

const library = [{ document: { id: 'doc' }, toc: [], articles: [{ id: 'doc:1' }] }];
const notice = { zh: '注', en: 'Note' };

test.each([
  ['document', { documents: { other: notice }, omissions: {} }, 'no other'],
  ['article', { documents: {}, omissions: { 'doc:2': notice } }, 'no doc:2'],
])('refuses a notice for an unknown %s', (_, notices, message) => {
  expect(() => withNotices(library, notices)).toThrow(message);
});
