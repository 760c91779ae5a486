import type { Controls, Remote } from './types';

const ARTWORK = [{ src: '/icon-512.png', sizes: '512x512', type: 'image/png' }];

export function openControls(remote: Remote): Controls {
  // Android's WebView, which the browsers inside many apps are, has no Media Session.
  const session = navigator.mediaSession as MediaSession | undefined;
  if (!session) return { show: () => undefined, hide: () => undefined };

  session.setActionHandler('play', remote.play);
  session.setActionHandler('pause', remote.pause);
  session.setActionHandler('nexttrack', remote.next);
  session.setActionHandler('previoustrack', remote.previous);
  session.setActionHandler('stop', remote.close);
  return {
    show({ title, album, isPlaying }) {
      session.metadata = new MediaMetadata({ title, artist: album, artwork: ARTWORK });
      session.playbackState = isPlaying ? 'playing' : 'paused';
    },
    hide() {
      session.metadata = null;
      session.playbackState = 'none';
    },
  };
}
