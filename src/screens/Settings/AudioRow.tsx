import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { Text } from '../../component/Text';
import { useToast } from '../../component/Toast';
import { useAppDispatch } from '../../store/hooks';
import { deleteClips, useClipStorageQuery } from '../../store/player/clips/clipsApi';
import { formatBytes } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { Row } from './rows';

export function AudioRow(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { data: bytes = 0 } = useClipStorageQuery(undefined);
  const remove = (): void =>
    void dispatch(deleteClips()).catch(() => toast({ message: t('player.deleteFailed') }));
  return (
    <Row label={t('player.storage')}>
      <View style={styles.end}>
        {bytes > 0 && (
          <Button
            label={t('player.delete')}
            aria-label={t('player.deleteLabel')}
            onPress={remove}
          />
        )}
        <Text tone="muted" testID="audio-size">
          {formatBytes(bytes)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACE.xs },
});
