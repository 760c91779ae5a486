import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { Panel } from '../../component/Panel';
import { Segmented } from '../../component/controls/Segmented';
import { Text } from '../../component/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { player, selectPlayer, SLEEPS, type Sleep } from '../../store/player/playerSlice';
import { LIST, REPEATS, type Track } from '../../store/player/queue';
import { formatClock } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { DownloadRow } from './DownloadRow';

function Heading({ text }: { text: string }): ReactElement {
  return (
    <Text variant="label" tone="muted" level={3} style={styles.heading}>
      {text}
    </Text>
  );
}

/** What is one tap behind the player's bar. */
export function ListeningOptions(props: { track: Track; onClose: () => void }): ReactElement {
  const { track, onClose } = props;
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const { repeat, sleep, sleepsAt } = useAppSelector(selectPlayer);
  const unit = track.chapter === LIST ? 'list' : 'chapter';

  const sleepLabel = (value: Sleep): string => {
    if (value === 'off') return t('player.repeats.off');
    return value === 'chapter'
      ? t(`player.endOf.${unit}`)
      : t('player.minutes', { minutes: value });
  };
  const stretchName = (id: string): string => {
    if (id === documentIdOf(track.id)) return t('player.stretches.document');
    return t(`player.stretches.${id === track.book && id !== LIST ? 'book' : unit}`);
  };

  return (
    <Panel title={t('player.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.options}>
        <Heading text={t('player.repeat')} />
        <Segmented
          label={t('player.repeat')}
          values={REPEATS}
          labelOf={(value) => t(`player.repeats.${value === 'chapter' ? unit : value}`)}
          chosen={repeat}
          onChoose={(value) => dispatch(player.repeatChosen(value))}
        />
        <Heading
          text={
            sleepsAt ? t('player.sleepsAt', { time: formatClock(sleepsAt) }) : t('player.sleep')
          }
        />
        <Segmented
          label={t('player.sleep')}
          values={SLEEPS}
          labelOf={sleepLabel}
          chosen={sleep}
          onChoose={(value) => dispatch(player.sleepChosen({ sleep: value, now: Date.now() }))}
        />
        <Heading text={t('player.downloads')} />
        {[...new Set([track.chapter, track.book])].map((id) => (
          <DownloadRow key={id} id={id} name={stretchName(id)} />
        ))}
        <Text variant="caption" tone="muted">
          {t('player.credit')}
        </Text>
        <View style={styles.stop}>
          <Button label={t('player.stop')} onPress={() => dispatch(player.closed())} />
        </View>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
  // Not the full width, or a double tap on the button that opens this would stop the player.
  stop: { alignSelf: 'center' },
  heading: { paddingTop: SPACE.sm },
});
