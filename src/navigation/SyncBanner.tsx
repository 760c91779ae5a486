import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../theme/i18n';
import { Button } from '../component/controls/Button';
import { IconButton } from '../component/controls/IconButton';
import { Notice } from '../component/Notice';

/** Says that sync has paused. Once closed, it stays so until it is mounted for another pause. */
export function SyncBanner({ onDetails }: { onDetails: () => void }): ReactElement | null {
  const { t } = useStrings();
  const { bottom } = useSafeAreaInsets();
  const [isClosed, setClosed] = useState(false);
  if (isClosed) return null;
  return (
    <Notice
      isAlert
      icon="cloud-offline-outline"
      text={t('sync.paused')}
      style={{ borderRadius: 0, paddingBottom: bottom }}
    >
      <Button label={t('sync.details')} onPress={onDetails} />
      <IconButton icon="close" label={t('common.close')} onPress={() => setClosed(true)} />
    </Notice>
  );
}
