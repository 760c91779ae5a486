import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/controls/Touchable';
import type { Article } from '../../../store/library/articles';
import { LINK_GROUPS } from '../../../store/links/links';
import type { RelatedTab } from '../../../store/reader/readerSlice';
import { useStrings } from '../../../theme/i18n';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { TYPE } from '../../../theme/type';
import { usePanel } from '../panels/usePanel';
import { useReader } from '../visit';
import { useLinkCounts } from './rowData';

interface Props {
  article: Article;
  /** What a screen reader calls the article. */
  name: string;
  notes: number;
  /** The width that the footer's buttons leave. */
  room: number;
}

/** The last counts to give way where the line is short, the very last first. */
const LAST_TO_FOLD = [
  'notes',
  'successors',
  'interpretations',
  'cases',
  'referencedBy',
  'knowledge',
] as const;

interface Count {
  tab: RelatedTab;
  label: string;
  total: number;
}

/** On the generous side: a Chinese character is a square, and any other is under 0.6 of one. */
function widthOf({ label, total }: Count): number {
  const ems = [...`${label} ${total}`].reduce(
    (sum, glyph) => sum + (glyph > '\u2E80' ? 1 : 0.58),
    0,
  );
  return ems * TYPE.caption.fontSize * PixelRatio.getFontScale() + 2 * SPACE.sm;
}

/** How much is linked to an article, on one line: in full, or else short, with the rest as one. */
export function LinkCounts({ article, name, notes, room }: Props): ReactElement[] | null {
  const { text } = useReader();
  const { t } = useStrings();
  const panel = usePanel();
  const links = useLinkCounts(article.id);
  if (!links) return null;

  const countOf = (tab: RelatedTab): Count => ({
    tab,
    label: t(`related.${tab}`),
    total: tab === 'notes' ? notes : (links[tab] ?? 0),
  });
  const all = [
    ...LINK_GROUPS.filter((group) => links[group] !== undefined),
    ...(notes ? ['notes' as const] : []),
  ];
  // Beside other counts, what the article cites needs none while each is a link in its text.
  const inText = new Set(text.citations[article.id]?.map(({ toId }) => toId)).size;
  const needsCites = all.length === 1 || (links.cites ?? 0) > inText;
  const counts = all.filter((tab) => tab !== 'cites' || needsCites).map(countOf);
  if (!counts.length && article.number !== null) {
    counts.push({ tab: 'interpretations', label: t('related.title'), total: 0 });
  }

  const isShort = counts.reduce((sum, count) => sum + widthOf(count), 0) > room;
  const slots = Math.max(1, Math.floor(room / (TOUCH_TARGET * PixelRatio.getFontScale())));
  const first = LAST_TO_FOLD.flatMap((tab) => counts.filter((count) => count.tab === tab));
  const ranked = [...first, ...counts.filter((count) => !first.includes(count))];
  // Any count opens the panel, which has every list, so More takes only a slot that is left over.
  const hasMore = first.length < slots;
  const rest = isShort && counts.length > slots ? ranked.slice(hasMore ? slots - 1 : slots) : [];

  const opener = (id: string, { tab, label, total }: Count, short: string): ReactElement => {
    const said = t('related.open', { article: name, group: label, total });
    const figure = (
      <Text variant="caption" tone={total ? 'accent' : 'muted'}>
        {id === 'more' ? `+${total}` : total}
      </Text>
    );
    return (
      <Touchable
        key={id}
        testID={`related-${id}`}
        // What is said must hold what is seen, for those who work the app by voice.
        aria-label={isShort && !label.endsWith(short) ? `${short} ${total}, ${said}` : said}
        onPress={() => panel.show({ articleId: article.id, tab })}
        onPressIn={() => void panel.prepare({ articleId: article.id, tab })}
        style={isShort ? styles.short : styles.count}
      >
        <Text variant="caption" tone="muted" style={isShort && styles.centred}>
          {isShort ? `${short}\n` : `${label} `}
          {figure}
        </Text>
      </Touchable>
    );
  };

  const more = t('related.more');
  const total = rest.reduce((sum, count) => sum + count.total, 0);
  return [
    ...counts
      .filter((count) => !rest.includes(count))
      .map((count) =>
        opener(count.tab, count, count.total ? t(`related.short.${count.tab}`) : count.label),
      ),
    ...rest
      .slice(0, hasMore ? 1 : 0)
      .map(({ tab }) => opener('more', { tab, label: more, total }, more)),
  ];
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS },
  short: { flexGrow: 1, maxWidth: 56, borderRadius: RADIUS },
  centred: { textAlign: 'center' },
});
