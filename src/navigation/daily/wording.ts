import { articleHeading } from '../../component/law/articleHeading';
import { articleName } from '../../component/law/articleName';
import { documentName } from '../../component/law/documentName';
import { ORIGIN } from '../../screens/shared/origin';
import type { Card } from '../../store/daily/card';
import type { Wording } from '../../store/daily/widget/snapshot';
import { documentIdOf } from '../../store/law/ids';
import type { Language } from '../../store/law/types';
import { selectDocumentsById } from '../../store/library/librarySlice';
import { interfaceLanguageOf, listLanguageOf } from '../../store/settings/settings';
import { selectSettings } from '../../store/settings/settingsSlice';
import type { RootState } from '../../store/store';
import { STRINGS, worded } from '../../theme/i18n';

/** More than a medium widget or an unfolded notification shows. */
const OPENING: Record<Language, number> = { zh: 150, en: 360 };

/** A correction's mark stands inside its bracket, where no cut can part them. */
function openingOf(text: string, lang: Language): string {
  const whole = lang === 'en' ? text.replace(/\n/g, ' ').replace(/\[/g, '[✦\u00A0') : text;
  const characters = [...whole.replace(/\n/g, '')];
  const opening = characters.slice(0, OPENING[lang]).join('');
  if (characters.length <= OPENING[lang]) return opening;
  return `${lang === 'en' ? opening.replace(/ [^ ]*$/, '') : opening}…`;
}

export function invitationIn(language: Language): Card {
  const { t } = STRINGS[language];
  return {
    label: t('daily.title'),
    source: t('appName'),
    title: '',
    heading: '',
    text: t('daily.invitation'),
    lang: language,
    footnote: '',
    url: `${ORIGIN}daily`,
  };
}

/** The law is in the reading language, and our own remarks in the interface's. */
export function wordingFor(state: RootState): Wording {
  const settings = selectSettings(state);
  const { t, language } = STRINGS[interfaceLanguageOf(settings)];
  const reading = listLanguageOf(settings);
  return {
    invitation: invitationIn(language),
    card({ article }, kind) {
      const source = selectDocumentsById(state).get(documentIdOf(article.id));
      const { lang, text } = worded(reading, article.textZh, article.textEn);
      const opening = openingOf(text, lang);
      const heading = articleHeading(reading, article);
      const hasCaution = article.notice ?? source?.noticeZh;
      const hasMark = heading?.isOurs || opening.includes('✦');
      return {
        label: t(kind === 'daily' ? 'daily.title' : 'daily.favourite'),
        source: source ? documentName(lang, source).text : '',
        title: articleName(lang, article).text,
        // In front, since a widget may cut the heading short.
        heading: heading ? `${heading.isOurs ? '✦ ' : ''}${heading.text}` : '',
        text: opening,
        lang,
        footnote: [hasCaution && t('daily.caution'), hasMark && t('daily.legend')]
          .filter(Boolean)
          .join(' '),
        url: `${ORIGIN}read/${article.id}`,
      };
    },
  };
}
