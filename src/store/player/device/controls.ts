import { PlaybackNotificationManager as notification } from 'react-native-audio-api';
import { oneAtATime } from '../../db/transactions';
import type { Controls, Remote } from './types';

const BUTTONS = ['play', 'pause', 'nextTrack', 'previousTrack'] as const;

/** The lock screen's controls. On Android, showing them also starts the foreground service. */
export function openControls(remote: Remote): Controls {
  notification.addEventListener('playbackNotificationPlay', remote.play);
  notification.addEventListener('playbackNotificationPause', remote.pause);
  notification.addEventListener('playbackNotificationNextTrack', remote.next);
  notification.addEventListener('playbackNotificationPreviousTrack', remote.previous);
  notification.addEventListener('playbackNotificationStop', remote.close);
  notification.addEventListener('playbackNotificationDismissed', remote.close);

  const inOrder = oneAtATime();
  // The sound goes on without them.
  const change = (work: () => Promise<void>): void => void inOrder(work).catch(() => undefined);
  let isShown = false;
  return {
    show: ({ title, album, isPlaying }) =>
      change(async () => {
        const state = isPlaying ? 'playing' : 'paused';
        await notification.show({ title, artist: album, state, speed: Number(isPlaying) });
        if (!isShown) for (const button of BUTTONS) await notification.enableControl(button, true);
        isShown = true;
      }),
    hide: () =>
      change(() => {
        isShown = false;
        return notification.hide();
      }),
  };
}
