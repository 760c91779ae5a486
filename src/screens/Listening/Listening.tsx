import { useState, type ReactElement } from 'react';
import { articleName } from '../../component/law/articleName';
import { documentName } from '../../component/law/documentName';
import { PlayerBar } from './PlayerBar';
import { useToast } from '../../component/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { selectDocumentsById } from '../../store/library/librarySlice';
import { resume, selectListeningLanguage } from '../../store/player/commands';
import { player, selectPlayer, selectTrack, type Spoken } from '../../store/player/playerSlice';
import { changePreferences } from '../../store/settings/preferences';
import { READING_LANGUAGES, SPEEDS } from '../../store/settings/settings';
import { useStrings } from '../../theme/i18n';
import { ListeningOptions } from './ListeningOptions';
import { PlayerNotice } from './PlayerNotice';

const after = <Value,>(values: readonly Value[], value: Value): Value =>
  values[(values.indexOf(value) + 1) % values.length] ?? value;

/** The player's bar, with what opens from it. */
export function Listening({ onShow }: { onShow: (spoken: Spoken) => void }): ReactElement | null {
  const { t, language } = useStrings();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [hasOptions, setHasOptions] = useState(false);
  const { isPlaying, spoken, voice, repeat, sleep } = useAppSelector(selectPlayer);
  const track = useAppSelector(selectTrack);
  const speed = useAppSelector((state) => state.settings.speed);
  const chosen = useAppSelector(selectListeningLanguage);
  const documents = useAppSelector(selectDocumentsById);
  if (!track || !spoken) return null;

  const source = documents.get(documentIdOf(track.id));
  const hasEnglish = source?.hasEnglish ?? false;
  const names = [articleName(language, track), source && documentName(language, source)];
  const idle = t(isPlaying ? 'player.starting' : 'player.paused');
  return (
    <>
      <PlayerNotice />
      <PlayerBar
        title={names.flatMap((name) => name?.text || []).join(' · ')}
        voice={voice ? t(`player.voices.${voice}`) : idle}
        isPlaying={isPlaying}
        speed={speed}
        language={hasEnglish ? chosen : 'zh'}
        hasEnglish={hasEnglish}
        hasOptionOn={repeat !== 'off' || sleep !== 'off'}
        onShow={() => onShow(spoken)}
        onToggle={() => void (isPlaying ? dispatch(player.paused()) : dispatch(resume()))}
        onStep={(by) => dispatch(player.stepped(by))}
        onSpeed={() => void dispatch(changePreferences({ speed: after(SPEEDS, speed) }))}
        onLanguage={() => {
          if (!hasEnglish) return toast({ message: t('player.noEnglish') });
          void dispatch(changePreferences({ listeningLanguage: after(READING_LANGUAGES, chosen) }));
        }}
        onMore={() => setHasOptions(true)}
        onStop={() => dispatch(player.closed())}
      />
      {hasOptions && <ListeningOptions track={track} onClose={() => setHasOptions(false)} />}
    </>
  );
}
