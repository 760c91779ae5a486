import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useStrings } from '../theme/i18n';
import { Banner } from '../component/Banner';
import { Button } from '../component/controls/Button';
import { IconButton } from '../component/controls/IconButton';

interface Props {
  navigation: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;
}

/** Says that sync has paused. Once closed, it stays so until it is mounted for another pause. */
export function SyncBanner({ navigation }: Props): ReactElement | null {
  const { t } = useStrings();
  const [isClosed, setClosed] = useState(false);
  const showsDetails = useSyncExternalStore(
    (onChange) => navigation.addListener('state', onChange),
    () => navigation.current?.getCurrentRoute()?.name === 'Sync',
  );
  if (isClosed || showsDetails) return null;
  return (
    <Banner isAlert icon="cloud-offline-outline" text={t('sync.paused')}>
      <Button label={t('sync.details')} onPress={() => navigation.navigate('Sync')} />
      <IconButton icon="close" label={t('common.close')} onPress={() => setClosed(true)} />
    </Banner>
  );
}
