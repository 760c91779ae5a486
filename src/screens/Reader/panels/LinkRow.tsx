import type { ReactElement } from 'react';
import { Cautions } from '../../../component/law/Cautions';
import { LawWords } from '../../../component/law/LawWords';
import { Marked } from '../../../component/law/ModelWritten';
import { Text } from '../../../component/Text';
import { useAppSelector } from '../../../store/hooks';
import { sentenceAt } from '../../../store/law/sentences';
import type { LawDocument } from '../../../store/library/documents';
import type { LinkGroup } from '../../../store/links/links';
import type { ListedLink } from '../../../store/links/lists';
import { selectReadingLanguage } from '../../../store/settings/settingsSlice';
import { formatDate } from '../../../theme/format';
import { useStrings, worded } from '../../../theme/i18n';
import { Badge, PanelRow, ProvisionTitle, usePreviewSize } from './rowParts';

const PREVIEW_LINES = 6;

interface Props {
  link: ListedLink;
  group: LinkGroup;
  other: LawDocument;
}

/** One linked text, with enough of its words to judge it without opening it. */
export function LinkRow({ link, group, other }: Props): ReactElement {
  const { t, language } = useStrings();
  const reading = useAppSelector(selectReadingLanguage);
  const size = usePreviewSize();

  // A case or knowledge point is listed as a whole, by its key points.
  const isWhole = group === 'cases' || group === 'knowledge';
  const isKnowledge = other.type === 'knowledge';
  const { start, end, shown } = link;
  const citation = !isWhole && start !== null && end !== null ? { start, end } : null;
  const sentence =
    citation && group === 'referencedBy' ? sentenceAt(shown.textZh, citation.start) : undefined;
  const preview = worded(
    citation ? 'zh' : isKnowledge ? language : reading,
    shown.textZh,
    shown.textEn,
  );
  const title = worded(language, other.titleZh, other.titleEn);
  const holding = isWhole && language === 'en' && other.holdingEn;
  const date = other.effectiveDate ?? other.publishedDate;
  const facts = [
    link.origin === 'text' ? t('related.official') : `✦ ${t('related.ours')}`,
    other.type !== 'case' ? other.docNumber : language === 'en' && isWhole && other.shortTitleEn,
    date && formatDate(language, date),
  ].filter(Boolean);

  return (
    <PanelRow
      testID={`link-${link.otherId}`}
      opens={
        isWhole
          ? { id: other.id }
          : { id: link.otherId, ...(citation && { lang: 'zh', ...citation }) }
      }
    >
      {isWhole ? (
        <Marked variant="label" words={{ ...title, isOurs: isKnowledge || title.lang === 'en' }} />
      ) : (
        <ProvisionTitle source={other} article={shown} />
      )}
      {!isKnowledge && (
        <Text variant="caption" tone="muted">
          {facts.join(' · ')}
        </Text>
      )}
      {link.earlierLaw === 1 && <Badge>{t('related.earlierLaw')}</Badge>}
      {link.transitional === 1 && <Badge>{t('related.transitional')}</Badge>}
      {holding ? (
        <Marked variant="small" words={{ lang: 'en', text: holding, isOurs: true }} />
      ) : (
        <Text
          lang={preview.lang}
          lawSize={size}
          numberOfLines={sentence ? undefined : PREVIEW_LINES}
        >
          <LawWords
            {...preview}
            span={sentence}
            highlights={citation ? [{ ...citation, kind: 'excerpt' }] : []}
          />
        </Text>
      )}
      <Cautions source={other} notice={shown.notice} />
    </PanelRow>
  );
}
