import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { ProgressBar } from '../../component/ProgressBar';
import { Text } from '../../component/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  cancelDownload,
  startDownload,
  useClipOfferQuery,
} from '../../store/player/clips/clipsApi';
import { selectListeningLanguage } from '../../store/player/commands';
import { player } from '../../store/player/playerSlice';
import { formatBytes } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';

/** The narration of a chapter, Book or list, in the language being listened to. */
export function DownloadRow({ id, name }: { id: string; name: string }): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const queue = useAppSelector((state) => state.player.queue);
  const language = useAppSelector(selectListeningLanguage);
  const own = useAppSelector(({ player: { download } }) => (download?.id === id ? download : null));
  const stretch = useMemo(() => {
    const tracks = queue.filter(({ chapter, book }) => chapter === id || book === id);
    return { articleIds: tracks.map((track) => track.id), language };
  }, [id, language, queue]);
  const { currentData: offer, isError, isFetching, refetch } = useClipOfferQuery(stretch);
  const bytes = offer?.wanted.reduce((sum, { size }) => sum + size, 0) ?? 0;
  const isRunning = own && !own.problem;

  const state = (): string => {
    if (own?.problem) return t(`player.downloadFailed.${own.problem}`);
    if (isRunning) return `${own.percent}% · ${formatBytes(bytes)}`;
    if (isError) return t('player.unreachable');
    if (!offer || isFetching) return '…';
    if (!bytes && !offer.stored) return t('player.unpublished');
    const said = bytes ? formatBytes(bytes) : t('player.downloaded');
    return offer.unpublished ? t('player.partly', { state: said }) : said;
  };
  const start = (): void => void dispatch(startDownload(id, stretch));
  const retry = (): void => {
    dispatch(player.clipsRetried());
    start();
  };
  const action = (): [string, () => void] | undefined => {
    if (isRunning) return [t('player.cancel'), () => dispatch(cancelDownload())];
    if (own) return [t('common.retry'), retry];
    if (isError) return [t('common.retry'), () => void refetch()];
    return bytes && !isFetching ? [t('player.download'), start] : undefined;
  };
  const [label, onPress] = action() ?? [];

  return (
    <View style={styles.download}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text>{name}</Text>
          <Text variant="small" tone={own?.problem ? 'accent' : 'muted'}>
            {state()}
          </Text>
        </View>
        {label && onPress && (
          <Button label={label} aria-label={`${label}: ${name}`} onPress={onPress} />
        )}
      </View>
      {isRunning && <ProgressBar label={name} percent={own.percent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  download: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginRight: -SPACE.md,
  },
  words: { flex: 1 },
});
