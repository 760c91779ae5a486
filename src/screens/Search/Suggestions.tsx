import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { Icon } from '../../component/Icon';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { useForgetQueriesMutation, useRecentQueriesQuery } from '../../store/search/searchApi';
import { useStrings } from '../../theme/i18n';
import { GUTTER, RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

const WAYS = ['byNumber', 'byWords', 'byName', 'byQuestion'] as const;

/** What the empty field offers: the recent queries, and examples of the ways to search. */
export function Suggestions({ onChoose }: { onChoose: (query: string) => void }): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const { data: recent = [] } = useRecentQueriesQuery(undefined);
  const [forgetQueries] = useForgetQueriesMutation();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <Column style={styles.column}>
        {recent.length > 0 && (
          <View style={styles.recent}>
            <View style={styles.heading}>
              <Text variant="label" tone="muted" level={2}>
                {t('search.recent')}
              </Text>
              <Button
                label={t('search.clearRecent')}
                aria-label={t('search.clearRecentLabel')}
                onPress={() => void forgetQueries(undefined)}
              />
            </View>
            {recent.map(({ query }) => (
              <Touchable
                key={query}
                testID="recent-query"
                style={styles.row}
                onPress={() => onChoose(query)}
              >
                <Icon name="time-outline" size={17} />
                <Text numberOfLines={1} style={styles.query}>
                  {query}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
        {WAYS.map((way) => (
          <View key={way}>
            <View style={styles.heading}>
              <Text variant="label" tone="muted" level={2}>
                {t(`search.${way}`)}
              </Text>
            </View>
            <View style={styles.examples}>
              {t(`search.examples.${way}`)
                .split('|')
                .map((example) => (
                  <Touchable key={example} style={styles.example} onPress={() => onChoose(example)}>
                    <Text variant="small">{example}</Text>
                  </Touchable>
                ))}
            </View>
          </View>
        ))}
      </Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { paddingBottom: SPACE.xl },
  recent: { marginBottom: SPACE.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingLeft: GUTTER,
    paddingRight: SPACE.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: GUTTER },
  query: { flex: 1 },
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    marginBottom: SPACE.sm,
  },
  example: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
  },
}));
