import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleName } from '../../../component/law/articleName';
import { IconButton } from '../../../component/controls/IconButton';
import { isSecondClick } from '../../../component/controls/secondClick';
import { useAppDispatch } from '../../../store/hooks';
import type { Article } from '../../../store/library/articles';
import { playFrom } from '../../../store/player/commands';
import { useStrings } from '../../../theme/i18n';
import { GUTTER, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { useReader } from '../visit';
import { IsWholeContext } from './layout';

/** What a heading leaves free for the button, which also reaches into the margin. */
export const PLAY_BUTTON_ROOM = TOUCH_TARGET - SPACE.md;

export function PlayButton({ article }: { article: Article }): ReactElement {
  const { source, text } = useReader();
  const dispatch = useAppDispatch();
  const { t, language } = useStrings();
  const name = articleName(language, article).text || source.shortTitle;
  return (
    <IconButton
      testID="play"
      icon="headset-outline"
      size={18}
      label={t('player.playFrom', { article: name })}
      onPress={() => isSecondClick() || void dispatch(playFrom(text, article.id))}
    />
  );
}

/** Level with the article's number, since on a phone the footer's counts need all of their line. */
export function CornerPlayButton({ article }: { article: Article }): ReactElement | null {
  if (!useContext(IsWholeContext) || !article.numberLabel) return null;
  return (
    <View style={styles.corner}>
      <PlayButton article={article} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: SPACE.sm + 2, right: GUTTER - SPACE.md },
});
