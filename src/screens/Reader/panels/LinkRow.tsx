import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleName } from '../../../component/articleName';
import { Highlighted } from '../../../component/Highlighted';
import { ModelLegend } from '../../../component/ModelWritten';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/Touchable';
import { sentenceAt } from '../../../store/law/sentences';
import type { LawDocument } from '../../../store/library/documents';
import type { LinkGroup } from '../../../store/links/links';
import type { ListedLink } from '../../../store/links/lists';
import { useAppSelector } from '../../../store/hooks';
import { selectReadingLanguage } from '../../../store/settings/settingsSlice';
import { formatDate } from '../../../theme/format';
import { useStrings, worded } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { themedStyles, useReadingSize } from '../../../theme/theme';
import { useOpenReader, usePrepareReading } from '../../shared/routes';

const PREVIEW_LINES = 8;

interface Props {
  link: ListedLink;
  group: LinkGroup;
  other: LawDocument;
}

/** One linked text, with enough of its words to judge it without opening it. */
export function LinkRow({ link, group, other }: Props): ReactElement {
  const { t, language } = useStrings();
  const reading = useAppSelector(selectReadingLanguage);
  const styles = useStyles();
  const size = Math.max(12, useReadingSize() - 3);
  const openReader = useOpenReader();
  const prepare = usePrepareReading();

  // A case or knowledge point is listed as a whole, by its key points.
  const isWhole = group === 'cases' || group === 'knowledge';
  const { start, end, shown } = link;
  const citation = !isWhole && start !== null && end !== null ? { start, end } : null;
  const sentence =
    citation && group === 'referencedBy' ? sentenceAt(shown.textZh, citation.start) : undefined;
  const preview = worded(
    citation ? 'zh' : group === 'knowledge' ? language : reading,
    shown.textZh,
    shown.textEn,
  );
  const title = isWhole
    ? worded(language, other.titleZh, other.titleEn)
    : worded('zh', other.shortTitle, null);
  const name = isWhole ? null : articleName(language, shown);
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
      onPressIn={() => prepare(other.id)}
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
