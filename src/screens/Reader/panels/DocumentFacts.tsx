import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExternalLink } from '../../../component/controls/ExternalLink';
import { Fact } from '../../../component/Fact';
import { ModelLegend, ModelWords } from '../../../component/law/ModelWritten';
import { Text } from '../../../component/Text';
import type { LawDocument } from '../../../store/library/documents';
import { formatDate } from '../../../theme/format';
import { useStrings } from '../../../theme/i18n';
import { SPACE } from '../../../theme/metrics';

/** Who issued a document, under what number, from when it applies and where the text is from. */
export function DocumentFacts({ source }: { source: LawDocument }): ReactElement {
  const { t, language } = useStrings();
  if (source.type === 'knowledge') return <ModelLegend text={t('editorial.knowledge')} />;

  const chinese = (text: string | null): ReactNode =>
    text && (
      <Text variant="small" lang="zh">
        {text}
      </Text>
    );
  const date = (isoDate: string | null): ReactNode => isoDate && formatDate(language, isoDate);
  const { officialUrl, sourceRepo } = source;
  const ours = (text: string | null): ReactNode =>
    language === 'en' &&
    !source.hasEnglish &&
    text && (
      <ModelWords variant="small" tone="ink" lang="en">
        {text}
      </ModelWords>
    );
  // Sentences need the whole width.
  const prose: [string, ReactNode][] = [
    [t('facts.titleEn'), ours(source.titleEn)],
    [t('facts.holding'), ours(source.holdingEn)],
  ];
  const facts: [string, ReactNode][] = [
    [t('facts.issuer'), chinese(source.issuer)],
    [t('facts.number'), chinese(source.docNumber) ?? t('facts.notStated')],
    [t('facts.edition'), chinese(source.edition)],
    [t('facts.amendedBy'), chinese(source.amendedBy)],
    [t('facts.published'), date(source.publishedDate)],
    [t('facts.effective'), date(source.effectiveDate)],
    [t('facts.repealed'), date(source.repealedDate)],
    [
      t('facts.source'),
      officialUrl && (
        <Fragment key="source">
          <ExternalLink url={officialUrl} /> {t('facts.copiedFrom', { repo: sourceRepo })}
        </Fragment>
      ),
    ],
    [t('facts.translation'), source.hasEnglish && t('facts.translationNote')],
  ];

  return (
    <View style={styles.facts}>
      {prose.map(
        ([label, value]) =>
          value && (
            <Fact key={label} label={label}>
              {value}
            </Fact>
          ),
      )}
      {facts.map(
        ([label, value]) =>
          value && (
            <View key={label} style={styles.fact}>
              <Text variant="small" tone="muted" style={styles.label}>
                {label}
              </Text>
              <Text variant="small" style={styles.value}>
                {value}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6 },
  fact: { flexDirection: 'row', gap: SPACE.md },
  label: { width: 108 },
  value: { flex: 1 },
});
