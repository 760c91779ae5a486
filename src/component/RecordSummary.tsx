import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Language } from '../store/law/types';
import { formatMoment } from '../theme/format';
import { useStrings } from '../theme/i18n';
import { SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Notice } from './Notice';
import { Text } from './Text';

interface Quoted {
  reference: string;
  quote: string;
  lang: Language;
}

type QuoteState = 'found' | 'text-changed' | 'article-gone';

interface QuoteProps {
  record: Quoted;
  state: QuoteState;
  /** The most lines of the quote to show; all of them if absent. */
  lines?: number;
}

/** The law that a note or favourite was made on, as it read then. */
export function RecordQuote({ record, state, lines }: QuoteProps): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <Text variant="small" tone="accent" lang={record.lang}>
        {record.reference}
      </Text>
      <View style={styles.quote}>
        <Text lang={record.lang} lawSize={15} tone="muted" numberOfLines={lines}>
          {record.quote}
        </Text>
      </View>
      {state !== 'found' && <Notice icon="alert-circle-outline" text={t(`notes.${state}`)} />}
    </View>
  );
}

interface Props {
  record: Quoted & {
    body: string;
    tags: string[];
    updatedAt: number;
    copyOf: string | null;
    whereabouts: { state: QuoteState };
  };
}

/** A note or favourite in a list. */
export function RecordSummary({ record }: Props): ReactElement {
  const { t, language } = useStrings();
  const styles = useStyles();
  const details = [
    formatMoment(language, record.updatedAt),
    ...record.tags.map((tag) => `#${tag}`),
  ];
  return (
    <View style={styles.stack}>
      <RecordQuote record={record} state={record.whereabouts.state} lines={record.body ? 2 : 4} />
      {record.body !== '' && <Text numberOfLines={4}>{record.body}</Text>}
      <Text variant="caption" tone="muted">
        {record.copyOf && <Text variant="caption" tone="accent">{`${t('notes.copy')}   `}</Text>}
        {details.join('   ')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: { gap: 6 },
  quote: { borderLeftColor: colors.rule, borderLeftWidth: 2, paddingLeft: SPACE.md },
}));
