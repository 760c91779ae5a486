import { withAuthority } from './authority';

const library = [
  {
    document: { id: 'doc', type: 'interpretation' },
    articles: [{ id: 'doc:s0' }, { id: 'doc:1', number: 1 }],
  },
  { document: { id: 'case', type: 'case' }, articles: [] },
];
const provisions = { 'doc:1': { zh: '题', en: 'Heading', none: 'scope' } };
const cases = { case: { title: 'A v B', holding: 'Held.', code: [1] } };
const read = (data) => withAuthority(library, { provisions, cases, handovers: {}, ...data });

test('adds headings to rules, and English to cases', () => {
  const [interpretation, decided] = read({});
  expect(interpretation.articles.map(({ heading }) => heading)).toEqual([undefined, '题']);
  expect(decided.document).toMatchObject({ titleEn: 'A v B', holdingEn: 'Held.' });
});

test.each([
  [{ provisions: {} }, 'doc:1 is missing'],
  [{ provisions: { 'doc:1': { en: 'Heading' } } }, 'has no heading'],
  [{ provisions: { ...provisions, 'doc:2': {} } }, 'there is no doc:2'],
  [{ cases: {} }, 'case is missing'],
  [{ handovers: { 'law:1': [1] } }, 'there is no law:1'],
])('%j is refused', (data, message) => {
  expect(() => read(data)).toThrow(message);
});
