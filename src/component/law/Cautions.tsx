import type { ReactElement } from 'react';
import type { ProvisionNotice } from '../../store/law/types';
import { useStrings, worded } from '../../theme/i18n';
import { Text } from '../Text';

interface Props {
  source: { noticeZh: string | null; noticeEn: string | null };
  notice?: ProvisionNotice | null;
}

/** A document's notice and an article's own, for any list that shows the article. */
export function Cautions({ source, notice }: Props): ReactElement | null {
  const { language } = useStrings();
  const lines = [
    notice?.[language],
    source.noticeZh && worded(language, source.noticeZh, source.noticeEn).text,
  ].filter(Boolean);
  if (!lines.length) return null;
  return (
    <Text testID="cautions" variant="caption" tone="accent">
      {lines.join('\n')}
    </Text>
  );
}
