import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { findBracketed } from '../../store/law/corrections';
import type { Language } from '../../store/law/types';
import { formatMoment } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { LawWords } from './LawWords';
import { ModelLegend } from './ModelWritten';
import { Notice } from '../Notice';
import { Text } from '../Text';

interface Quoted {
  reference: string;
  quote: string;
  lang: Language;
}

interface Whereabouts {
  state: 'found' | 'text-changed' | 'article-gone';
  corrected?: { words: string };
}

interface QuoteProps {
  record: Quoted;
  whereabouts: Whereabouts;
  /** The most lines of the quote to show; all of them if absent. */
  lines?: number;
}

/** The law that a note or favourite was made on, as it read then but for our corrections. */
export function RecordQuote({ record, whereabouts, lines }: QuoteProps): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const { state, corrected } = whereabouts;
  const words = corrected?.words ?? record.quote;
  return (
    <View style={styles.stack}>
      <Text variant="small" tone="accent" lang={record.lang}>
        {record.reference}
      </Text>
      <View style={styles.quote}>
        <Text lang={record.lang} lawSize={15} tone="muted" numberOfLines={lines}>
          <LawWords text={words} lang={record.lang} />
        </Text>
      </View>
      {findBracketed(record.lang, words).length > 0 && (
        <ModelLegend text={t('correction.legend')} />
      )}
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
    whereabouts: Whereabouts;
  };
  /** The article in the reader's own language, where its reference is in the other. */
  name?: string;
  /** Cautions on the law, which stand under its quotation. */
  children?: ReactNode;
}

/** A note or favourite in a list. */
export function RecordSummary({ record, name, children }: Props): ReactElement {
  const { t, language } = useStrings();
  const styles = useStyles();
  const details = [
    formatMoment(language, record.updatedAt),
    ...record.tags.map((tag) => `#${tag}`),
  ];
  return (
    <View style={styles.stack}>
      {name && <Text variant="label">{name}</Text>}
      <RecordQuote record={record} whereabouts={record.whereabouts} lines={record.body ? 2 : 4} />
      {children}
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
