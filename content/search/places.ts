import { foldText } from '../../src/store/law/fold';

/** China itself, and codes that stand for no place. */
const NOT_ABROAD = ['CN', 'EZ', 'QO', 'XA', 'XB', 'ZZ'];

/** Jurisdictions that are no country, and the words for others that CLDR lacks. */
const OTHERS = `
  香港,澳门,中华民国,魁北克,路易斯安那,加利福尼亚,加州,纽约,特拉华,英格兰,苏格兰,开曼,迪拜,苏联,苏俄,普鲁士,拿破仑,大清,
  macau,roc,r.o.c.,republic of china,taipei,hk,hksar,korea,turkey,holland,czech republic,russian federation,
  usa,u.s.,u.s.a.,u.k.,eu,uae,bvi,cayman,dubai,difc,england,scotland,quebec,québec,catalonia,louisiana,
  california,cal.,new york,delaware,texas,ontario,taiwanese,swiss,austrian,belgian,brazilian,
  egyptian,mexican,chilean,philippine,napoleonic`;

/** The places outside mainland China whose laws may have the names of ours, folded, in both languages. */
export function placesAbroad(): string[] {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters
    .flatMap((first) => letters.map((second) => first + second))
    .filter((code) => !NOT_ABROAD.includes(code));
  const countries = ['zh', 'en'].flatMap((language) =>
    (['long', 'short'] as const).flatMap((style) => {
      const names = new Intl.DisplayNames(language, { type: 'region', style, fallback: 'none' });
      return codes.flatMap((code) => names.of(code) ?? []);
    }),
  );
  // In English a language's name is mostly its country's adjective.
  const languages = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
  const adjectives = codes
    .map((region) => new Intl.Locale('und', { region }).maximize().language)
    .flatMap((language) => (['zh', 'en'].includes(language) ? [] : (languages.of(language) ?? [])));
  const all = [...countries, ...adjectives, ...OTHERS.split(',')].map((name) =>
    foldText(name)
      .replace(/\(.*| - .*|\.$/, '')
      .trim(),
  );
  return [...new Set(all)].sort();
}
