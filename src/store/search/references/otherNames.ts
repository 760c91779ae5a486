// What to offer for a name that the catalogue lacks.
import { likenessTo, mayAbbreviate, nameKey } from '../../law/citation/names';
import { CODE_INTERPRETATIONS, namedBy, type Catalogue, type HeldDocument } from './catalogue';

const MOST_OFFERED = 3;
const LEAST_LIKENESS = 0.3;

function bestDocuments(catalogue: Catalogue, scoreOf: (key: string) => number): HeldDocument[] {
  const scored: { documents: HeldDocument[]; score: number }[] = [];
  catalogue.forEach(({ documents, book }, key) => {
    const score = key && !book && documents[0]?.type !== 'knowledge' ? scoreOf(key) : 0;
    if (score > 0) scored.push({ documents, score });
  });
  const best = scored.sort((a, b) => b.score - a.score).flatMap(({ documents }) => documents);
  return [...new Set(best)].slice(0, MOST_OFFERED);
}

/** Loose ways to write a name, each of which may also mean something else. */
const LOOSE_FORMS: [RegExp, string][] = [
  // 民间借贷25 and 婚姻家庭编（一） leave out the kind of text.
  [/(?:新规)?(\(?[一二三四]\)?)?$/, '解释$1'],
  [
    /^《?(?:中国|中华人民共和国)?(?:民法|民典)》?$|^(?:the )?(?:prc |chinese )?(?:civil law|civ\.? code)$/,
    '民法典',
  ],
  [
    /^《?民法典》?的?(?:司法)?解释》?$|^civil code (?:judicial )?interpretation$/,
    CODE_INTERPRETATIONS,
  ],
  [/规则(?=》?$)/, '规定'],
  // The number of an order may be that of another edition.
  [/\([^()]*令第[^()]+号\)$/, ''],
  [/code of civil procedure|civil procedure code/, 'civil procedure law'],
  [/^(?:民法典|最?新)婚姻法(?=.*解释)/, '婚姻家庭编'],
];

/** The texts that a name stands for if it is written loosely. */
export function looselyNamed(name: string, catalogue: Catalogue): HeldDocument[] | undefined {
  const forms = LOOSE_FORMS.map(([loose, proper]) => name.replace(loose, proper));
  return forms.map((form) => namedBy(form, catalogue)).find(Boolean)?.documents;
}

/** The texts whose names this one may shorten, the shortest first. */
export function abbreviated(name: string, catalogue: Catalogue): HeldDocument[] {
  const typed = nameKey(name);
  return bestDocuments(catalogue, (key) => (mayAbbreviate(typed, key) ? 1 / key.length : 0));
}

export function nearest(name: string, catalogue: Catalogue): HeldDocument[] {
  const likeness = likenessTo(nameKey(name));
  return bestDocuments(catalogue, (key) => likeness(key) - LEAST_LIKENESS);
}
