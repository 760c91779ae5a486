import type { ReactElement } from 'react';
import { LawWords } from '../../component/law/LawWords';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { useAppSelector } from '../../store/hooks';
import { linesAt, splitLines } from '../../store/law/structure';
import type { Pinpoint } from '../../store/law/types';
import type { ArticlePreview } from '../../store/search/types';
import { listLanguageOf } from '../../store/settings/settings';
import { worded } from '../../theme/i18n';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import type { ReaderParams } from '../shared/routes';
import { ResultTitle } from './ResultTitle';
import { SNIPPET_SIZE, useClip } from './useClip';

const linesOf = ({ textZh }: ArticlePreview, pinpoints: Pinpoint[]): number[] => [
  ...new Set(pinpoints.flatMap((pinpoint) => linesAt(textZh, pinpoint))),
];

/** Opens the Reader at an article, with the parts cited marked. */
export function citedParams(article: ArticlePreview, pinpoints: Pinpoint[]): ReaderParams {
  const { id } = article;
  return pinpoints.length > 1
    ? { id, lines: linesOf(article, pinpoints).join() }
    : { id, ...pinpoints[0] };
}

interface Props {
  article: ArticlePreview;
  pinpoints?: Pinpoint[];
  /** Shows only the opening of the article, or of the parts cited. */
  isBrief?: boolean;
  onOpen: (params: ReaderParams) => void;
}

export function Preview({ article, pinpoints = [], isBrief, onOpen }: Props): ReactElement {
  const reading = useAppSelector(({ settings }) => listLanguageOf(settings));
  const { lang, text: whole } = worded(reading, article.textZh, article.textEn);
  const marked = linesOf(article, pinpoints);
  const cited = splitLines(whole).filter((_, index) => marked.includes(index));
  const from = (isBrief && cited[0]?.start) || 0;
  const text = (from ? '…' : '') + whole.slice(from);
  const shift = text.length - whole.length;
  const hits = cited.map(({ start, end }) => ({ start: start + shift, end: end + shift }));
  const clip = useClip(2, SPACE.lg);
  const shown = isBrief ? clip({ text: text.replace(/\n/g, ' '), hits }, lang) : { text, hits };
  return (
    <Touchable
      role="link"
      testID={`search-result-${article.id}`}
      style={useStyles().preview}
      onPress={() => onOpen(citedParams(article, pinpoints))}
    >
      <ResultTitle article={article} namesEdition />
      <Text lang={lang} lawSize={isBrief ? SNIPPET_SIZE : 16}>
        <LawWords text={shown.text} lang={lang} highlights={shown.hits} />
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
