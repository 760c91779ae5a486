import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, ReadFailure } from '../../../component/EmptyState';
import { Highlighted } from '../../../component/law/Highlighted';
import { Marked } from '../../../component/law/ModelWritten';
import { Text } from '../../../component/Text';
import { useAppSelector } from '../../../store/hooks';
import { documentIdOf } from '../../../store/law/ids';
import type { Span } from '../../../store/law/types';
import { selectDocumentsById } from '../../../store/library/librarySlice';
import type { Succession } from '../../../store/links/history';
import { useSuccessionsQuery } from '../../../store/links/linksApi';
import { useStrings } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { PanelList } from './PanelList';
import { Badge, PanelRow, ProvisionTitle, usePreviewSize } from './rowParts';

function Wording({
  label,
  text,
  changes = [],
}: {
  label: string;
  text: string;
  changes?: Span[];
}): ReactElement {
  return (
    <View style={useStyles().wording}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text lang="zh" lawSize={usePreviewSize()}>
        <Highlighted
          text={text}
          highlights={changes.map((span) => ({ ...span, kind: 'changed' }))}
        />
      </Text>
    </View>
  );
}

/** The old text over today's, with their differences marked. It opens the one not being read. */
function SuccessionRow({
  pair,
  articleId,
}: {
  pair: Succession;
  articleId: string;
}): ReactElement | null {
  const { t, language } = useStrings();
  const { old, today, relation, note, changes } = pair;
  const other = old.id === articleId ? today : old;
  const source = useAppSelector(selectDocumentsById).get(documentIdOf(other?.id ?? ''));
  if (!other || !today || !source) return null;
  return (
    <PanelRow testID={`succession-${other.id}`} opens={{ id: other.id }}>
      <ProvisionTitle source={source} article={other} />
      <Badge>{t(`succession.${relation}`)} ✦</Badge>
      {note && (
        <Marked variant="small" words={{ lang: language, text: note[language], isOurs: true }} />
      )}
      <Wording label={t('succession.old')} text={old.textZh} changes={changes?.old} />
      <Wording
        label={t(changes ? 'succession.today' : 'succession.todayApart')}
        text={today.textZh}
        changes={changes?.today}
      />
    </PanelRow>
  );
}

/** What an old article has become, or what an article of the Code was before. */
export function SuccessionList({ articleId }: { articleId: string }): ReactElement | null {
  const { t, language } = useStrings();
  const styles = useStyles();
  const { currentData: pairs, isError, refetch } = useSuccessionsQuery(articleId);
  if (isError) return <ReadFailure onRetry={refetch} />;
  if (!pairs) return null;

  const dropped = pairs.find(({ relation }) => relation === 'dropped');
  if (dropped) {
    const advice = dropped.note?.[language] ?? t('succession.droppedAdvice');
    return (
      <EmptyState
        icon="remove-circle-outline"
        title={`${t('succession.dropped')} ✦`}
        advice={advice}
      />
    );
  }
  // An old article that was split has one note for all its parts, which then stands over them.
  const isSplit = pairs.length > 1 && pairs[0]?.old.id === articleId;
  const shared = isSplit && pairs.find(({ note }) => note)?.note?.[language];
  const renderRow = (index: number): ReactElement | null => {
    const pair = pairs[index];
    if (!pair) return null;
    return (
      <>
        {index === 0 && shared && (
          <Marked
            variant="small"
            style={styles.note}
            words={{ lang: language, text: shared, isOurs: true }}
          />
        )}
        <SuccessionRow pair={isSplit ? { ...pair, note: null } : pair} articleId={articleId} />
      </>
    );
  };
  return <PanelList total={pairs.length} renderRow={renderRow} />;
}

const useStyles = themedStyles((colors) => ({
  note: { paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
  wording: {
    marginTop: SPACE.xs,
    paddingLeft: SPACE.md,
    borderLeftColor: colors.rule,
    borderLeftWidth: 2,
  },
}));
