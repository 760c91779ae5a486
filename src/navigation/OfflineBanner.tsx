import { useState, type ReactElement } from 'react';
import { Banner } from '../component/Banner';
import { Button } from '../component/controls/Button';
import { IconButton } from '../component/controls/IconButton';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { saveOfflineCopy } from '../store/pack/offlineCopy';
import { selectOfflineCopy } from '../store/pack/packSlice';
import { useStrings } from '../theme/i18n';

/** On a first visit in a browser, says that the app would not yet open without a connection. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const copy = useAppSelector(selectOfflineCopy);
  const [dismissed, setDismissed] = useState<string>();
  if ((copy !== 'saving' && copy !== 'failed') || copy === dismissed) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      isAlert={copy === 'failed'}
      text={t(`updates.notSaved.${copy}`)}
    >
      {copy === 'failed' && (
        <Button label={t('common.retry')} onPress={() => void dispatch(saveOfflineCopy())} />
      )}
      <IconButton icon="close" label={t('common.close')} onPress={() => setDismissed(copy)} />
    </Banner>
  );
}
