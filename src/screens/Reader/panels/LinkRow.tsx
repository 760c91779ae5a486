import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleName } from '../../../component/articleName';
import { Highlighted } from '../../../component/Highlighted';
import { ModelLegend } from '../../../component/ModelWritten';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/Touchable';
import { documentIdOf } from '../../../store/law/ids';
import { sentenceAt } from '../../../store/law/sentences';
import type { LawDocument } from '../../../store/library/documents';
import type { Link, LinkGroup } from '../../../store/links/links';
import type { LinkedTexts } from '../../../store/links/linksApi';
import { formatDate } from '../../../theme/format';
import { useStrings, worded } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { themedStyles, useReadingSize } from '../../../theme/theme';
import { useOpenReader } from '../../shared/routes';
import { useReader } from '../ReaderContext';

const PREVIEW_LINES = 8;

interface Props {
  link: Link;
  group: LinkGroup;
  other: LawDocument;
  texts: LinkedTexts;
}

/** One linked text, with enough of its words to judge it without opening it. */
export function LinkRow({ link, group, other, texts }: Props): ReactElement | null {
  const { t, language } = useStrings();
  const reading = useReader().language;
  const styles = useStyles();
  const size = Math.max(12, useReadingSize() - 3);
  const openReader = useOpenReader();
  const article = texts.articles[link.otherId];
  if (!article) return null;

  // A case or knowledge point is listed as a whole, by its key points.
  const isWhole = group === 'cases' || group === 'knowledge';
  const shown = (isWhole && texts.gists[documentIdOf(link.otherId)]) || article;
  const { start, end } = link;
  const citation =
    link.direction === 'in' && !isWhole && start !== null && end !== null ? { start, end } : null;
  const sentence =
    citation && group === 'referencedBy' ? sentenceAt(article.textZh, citation.start) : undefined;
  const preview = worded(
    citation ? 'zh' : group === 'knowledge' ? language : reading,
    shown.textZh,
    shown.textEn,
  );
  const title = isWhole
    ? worded(language, other.titleZh, other.titleEn)
    : worded('zh', other.shortTitle, null);
  const name = isWhole ? null : articleName(language, article);
  const date = other.effectiveDate ?? other.publishedDate;
  const facts = [
    other.type !== 'case' && other.docNumber,
    date && formatDate(language, date),
  ].filter(Boolean);
  const isKnowledge = other.type === 'knowledge';

  return (
    <Touchable
      role="link"
      testID={`link-${link.otherId}`}
      style={[styles.row, link.origin === 'editorial' && styles.editorial]}
      onPress={() =>
        openReader(
          isWhole
            ? { id: other.id }
            : { id: link.otherId, ...(citation && { lang: 'zh', ...citation }) },
        )
      }
    >
      <Text variant="label" lang={title.lang}>
        {title.text}
        {name?.text ? (
          <Text variant="label" tone="accent" lang={name.lang}>
            {`  ${name.text}`}
          </Text>
        ) : null}
      </Text>
      {facts.length > 0 && (
        <Text variant="caption" tone="muted">
          {facts.join(' · ')}
        </Text>
      )}
      {link.earlierLaw === 1 && (
        <View style={styles.badge}>
          <Text variant="caption" tone="accent">
            {t('related.earlierLaw')}
          </Text>
        </View>
      )}
      <Text lang={preview.lang} lawSize={size} numberOfLines={sentence ? undefined : PREVIEW_LINES}>
        <Highlighted
          text={preview.text}
          span={sentence}
          highlights={citation ? [{ ...citation, kind: 'excerpt' }] : []}
        />
      </Text>
      {link.origin === 'editorial' && (
        <ModelLegend text={t(isKnowledge ? 'editorial.knowledge' : 'editorial.link')} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: SPACE.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  editorial: { backgroundColor: colors.paper },
  badge: {
    alignSelf: 'flex-start',
    backgroundColor: colors.tint,
    borderRadius: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));
