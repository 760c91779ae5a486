import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleHeading, type Heading } from '../../component/law/articleHeading';
import { documentName } from '../../component/law/documentName';
import { Icon } from '../../component/Icon';
import { Marked, ModelMark } from '../../component/law/ModelWritten';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import type { Language } from '../../store/law/types';
import type { LawDocument } from '../../store/library/documents';
import type { OutlineArticle, Range } from '../../store/library/outline';
import { useStrings, worded } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { usePrepareReading } from '../shared/routes';
import type { TreeRow } from './tree';

const INDENT = 14;

function formatRange(range: Range | null): string {
  if (!range) return '';
  return range.first === range.last ? String(range.first) : `${range.first}–${range.last}`;
}

function ArticleLabel({ article }: { article: OutlineArticle }): ReactElement {
  const { t, language } = useStrings();
  const styles = useStyles();
  const heading = articleHeading(language, article);
  if (article.number === null) {
    return (
      <Text variant="small" tone="muted">
        {article.numberLabel || t('common.opening')}
      </Text>
    );
  }
  return (
    <View style={styles.article}>
      <Text variant="label" tone="accent" style={styles.number}>
        {article.number}
      </Text>
      {heading ? (
        <Marked variant="small" style={styles.grows} words={heading} />
      ) : (
        <Text lang="zh" lawSize={14} numberOfLines={1} style={styles.grows}>
          {article.opening}
        </Text>
      )}
    </View>
  );
}

/** The line under a document's name: its whole Chinese title, or what a foreign reader needs. */
function subtitleOf(language: Language, source: LawDocument): Heading {
  const isCase = source.type === 'case';
  if (language === 'en' && isCase && source.titleEn)
    return { lang: 'en', text: source.titleEn, isOurs: true };
  // A case's title starts with its number, which the line above has given.
  const whole = isCase ? source.titleZh.replace(/^.*?号[：:]/, '') : source.titleZh;
  const isShort = language === 'en' && source.type !== 'code' && !isCase;
  return { lang: 'zh', text: isShort ? source.shortTitle : whole, isOurs: false };
}

function DocumentLabel({ source }: { source: LawDocument }): ReactElement {
  const { language } = useStrings();
  const styles = useStyles();
  const isCode = source.type === 'code';
  const title = isCode
    ? worded(language, source.titleZh, source.titleEn)
    : documentName(language, source);
  const isOurs =
    source.type === 'knowledge' || (title.lang === 'en' && !isCode && source.type !== 'case');
  const subtitle = subtitleOf(language, source);
  return (
    <>
      <Marked
        lawSize={isCode ? 19 : 16}
        style={isCode && styles.bold}
        words={{ ...title, isOurs }}
      />
      {subtitle.text !== title.text && <Marked variant="caption" tone="muted" words={subtitle} />}
    </>
  );
}

interface Props {
  row: TreeRow;
  /** The row that the Reader asked to show. */
  isCurrent: boolean;
  onPress: (row: TreeRow) => void;
}

export const TreeRowView = memo(function TreeRowView({
  row,
  isCurrent,
  onPress,
}: Props): ReactElement {
  const { t, language } = useStrings();
  const styles = useStyles();
  const prepare = usePrepareReading();

  if (row.kind === 'subject') {
    return (
      <Column style={styles.subject}>
        <Text variant="label" tone="accent" level={2} testID={`tree-${row.id}`}>
          {row.subject[language]}
        </Text>
      </Column>
    );
  }

  let label: ReactNode;
  let aside = '';
  if (row.kind === 'article') {
    label = <ArticleLabel article={row.article} />;
    // The law's name, which says so too, may be far above.
    if (row.isRepealed) aside = t('facts.repealed');
  } else if (row.kind === 'document') {
    label = <DocumentLabel source={row.source} />;
    aside = row.source.lastNumber ? formatRange({ first: 1, last: row.source.lastNumber }) : '';
  } else if (row.kind === 'division') {
    const { lang, text } = worded(language, row.division.labelZh, row.division.labelEn);
    label = (
      <Text lang={lang} lawSize={16} style={row.isOpen && styles.bold}>
        {text}
      </Text>
    );
    aside = formatRange(row.range);
  } else {
    label = (
      <Text lang={language} lawSize={19} style={styles.bold}>
        {t(`library.${row.type}`)} {row.type === 'knowledge' && <ModelMark />}
      </Text>
    );
    aside = String(row.total);
  }

  return (
    <Column style={row.depth === 0 && styles.shelf}>
      <Touchable
        testID={`tree-${row.id}`}
        role={row.isOpen === undefined ? 'link' : 'button'}
        aria-expanded={row.isOpen}
        onPressIn={row.isOpen === undefined ? () => prepare(row.id) : undefined}
        onPress={() => onPress(row)}
        style={[
          styles.row,
          { paddingLeft: GUTTER + row.depth * INDENT },
          row.depth === 0 && styles.top,
          isCurrent && styles.current,
        ]}
      >
        <View style={styles.grows}>{label}</View>
        {aside !== '' && (
          <Text variant="caption" tone="muted" style={styles.figures}>
            {aside}
          </Text>
        )}
        {row.isOpen !== undefined && (
          <Icon name={row.isOpen ? 'chevron-down' : 'chevron-forward'} size={15} />
        )}
      </Touchable>
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  shelf: { borderTopColor: colors.rule, borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: SPACE.lg,
    paddingVertical: 6,
  },
  subject: { paddingLeft: GUTTER + INDENT, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  top: { paddingVertical: SPACE.md },
  current: { backgroundColor: colors.tint },
  grows: { flex: 1 },
  bold: { fontWeight: '700' },
  article: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  number: { minWidth: 34, fontVariant: ['tabular-nums'] },
  figures: { fontVariant: ['tabular-nums'] },
}));
