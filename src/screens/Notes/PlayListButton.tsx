import type { ReactElement } from 'react';
import { IconButton } from '../../component/controls/IconButton';
import { useToast } from '../../component/Toast';
import { storageProblemOf } from '../../store/db/user/userData';
import { useAppDispatch } from '../../store/hooks';
import type { RecordFilter } from '../../store/notes/lists';
import { playRecords } from '../../store/player/commands';
import { useStrings } from '../../theme/i18n';

interface Props {
  filter: RecordFilter;
  disabled: boolean;
}

/** Plays the articles of the records that are listed. */
export function PlayListButton({ filter, disabled }: Props): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const play = (): void =>
    void dispatch(playRecords(filter)).then(
      (hasAny) => hasAny || toast({ message: t('player.emptyList') }),
      (error: unknown) => toast({ message: t(`storage.${storageProblemOf(error)}`) }),
    );
  return (
    <IconButton
      testID="play-list"
      icon="headset-outline"
      label={t('player.playList')}
      disabled={disabled}
      onPress={play}
    />
  );
}
