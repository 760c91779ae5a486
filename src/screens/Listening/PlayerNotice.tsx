import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '../../component/Banner';
import { Button } from '../../component/controls/Button';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { resume } from '../../store/player/commands';
import { player, selectPlayer } from '../../store/player/playerSlice';
import { useStrings } from '../../theme/i18n';

const HOST = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);

/** Why playback has stopped, or why the device has taken over from the narration. */
export function PlayerNotice(): ReactElement | null {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const { problem, voice, failedClips } = useAppSelector(selectPlayer);
  if (!problem && (!failedClips.length || !voice || voice === 'narration')) return null;
  const retry = (): void => {
    dispatch(player.clipsRetried());
    void dispatch(resume());
  };
  return (
    <Banner
      key={problem}
      isAlert={problem !== null}
      text={
        problem
          ? t(`player.problems.${problem}`, { how: t(`player.getVoice.${HOST}`) })
          : t('player.clipFailed')
      }
      isRaised
    >
      <Button label={t('common.retry')} onPress={retry} />
    </Banner>
  );
}
