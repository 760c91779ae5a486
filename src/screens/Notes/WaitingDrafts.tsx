import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { Notice } from '../../component/Notice';
import { useDraftsQuery } from '../../store/notes/notesApi';
import { useStrings } from '../../theme/i18n';

/** Text from an earlier run that could not be saved, because of a limit or a failed write. */
export function WaitingDrafts(): ReactElement {
  const { t } = useStrings();
  const navigation = useNavigation();
  const { data: drafts = [] } = useDraftsQuery(undefined);
  return (
    <>
      {drafts.map(({ key, record: { id, reference } }) => (
        <Notice key={key} isAlert text={t('notes.draft', { reference })}>
          <Button
            label={t('notes.openDraft')}
            onPress={() => navigation.navigate('NoteEditor', { id })}
          />
        </Notice>
      ))}
    </>
  );
}
