import { useState, type ReactElement } from 'react';
import { useStrings } from '../theme/i18n';
import { Banner } from '../component/Banner';
import { Button } from '../component/controls/Button';
import { IconButton } from '../component/controls/IconButton';

/** Says that sync has paused. Once closed, it stays so until it is mounted for another pause. */
export function SyncBanner({ onDetails }: { onDetails: () => void }): ReactElement | null {
  const { t } = useStrings();
  const [isClosed, setClosed] = useState(false);
  if (isClosed) return null;
  return (
    <Banner isAlert icon="cloud-offline-outline" text={t('sync.paused')}>
      <Button label={t('sync.details')} onPress={onDetails} />
      <IconButton icon="close" label={t('common.close')} onPress={() => setClosed(true)} />
    </Banner>
  );
}
