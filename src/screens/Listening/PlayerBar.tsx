import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReadingLanguage } from '../../store/law/types';
import { useStrings } from '../../theme/i18n';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { IconButton } from '../../component/controls/IconButton';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';

interface Props {
  title: string;
  /** Which voice is speaking. */
  voice: string;
  isPlaying: boolean;
  speed: number;
  language: ReadingLanguage;
  hasEnglish: boolean;
  /** Repeat or the sleep timer is on. */
  hasOptionOn: boolean;
  onShow: () => void;
  onToggle: () => void;
  onStep: (by: 1 | -1) => void;
  onSpeed: () => void;
  onLanguage: () => void;
  onMore: () => void;
  onStop: () => void;
}

/** Narrower than this, at normal text size, the title takes a line of its own. */
const ONE_LINE_WIDTH = 360;
/** From here there is room for Stop, which is otherwise among the options. */
const ROOMY_WIDTH = 480;

export function PlayerBar(props: Props): ReactElement {
  const { title, voice, isPlaying, speed, language, hasEnglish } = props;
  const { t } = useStrings();
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < ONE_LINE_WIDTH * Math.max(1, fontScale * 0.85);
  const short = t(`player.short.${language}`);
  const spokenIn = t('player.language', { short, name: t(`player.languages.${language}`) });

  return (
    <View
      testID="player-bar"
      role="region"
      aria-label={t('player.title')}
      style={[styles.ground, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.bar}>
        <Touchable
          testID="player-title"
          accessibilityHint={t('player.show')}
          onPress={props.onShow}
          style={[styles.title, isStacked && styles.ownLine]}
        >
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {voice}
          </Text>
        </Touchable>
        <IconButton
          icon="play-skip-back"
          size={17}
          label={t('player.previous')}
          onPress={() => props.onStep(-1)}
        />
        <IconButton
          icon={isPlaying ? 'pause-circle' : 'play-circle'}
          tone="accent"
          size={36}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={props.onToggle}
        />
        <IconButton
          icon="play-skip-forward"
          size={17}
          label={t('player.next')}
          onPress={() => props.onStep(1)}
        />
        <Touchable
          aria-label={t('player.speed', { speed })}
          onPress={props.onSpeed}
          style={styles.word}
        >
          <Text variant="small">{speed}×</Text>
        </Touchable>
        {/* Without English it is dimmed, and a press says why. */}
        <Touchable
          aria-label={hasEnglish ? spokenIn : `${spokenIn}. ${t('player.noEnglish')}`}
          onPress={props.onLanguage}
          style={styles.word}
        >
          <Text variant="small" tone={hasEnglish ? 'ink' : 'muted'}>
            {short}
          </Text>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          tone={props.hasOptionOn ? 'accent' : 'muted'}
          label={t('player.more')}
          onPress={props.onMore}
        />
        {width >= ROOMY_WIDTH && (
          <IconButton icon="close" label={t('player.stop')} onPress={props.onStop} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: {
    backgroundColor: colors.surface,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingVertical: SPACE.xs,
  },
  title: { flex: 1, paddingLeft: SPACE.md, borderRadius: RADIUS },
  ownLine: { flexBasis: '100%' },
  word: { alignItems: 'center', borderRadius: RADIUS },
}));
