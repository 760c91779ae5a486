import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../component/controls/IconButton';
import { Column } from '../../component/Page';
import { Touchable } from '../../component/controls/Touchable';
import type { ListedRecord } from '../../store/notes/notesApi';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { RecordEntry } from '../shared/RecordEntry';
import { recordParams, useOpenReader, usePush } from '../shared/routes';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  record: ListedRecord;
  onDelete: (id: string) => void;
}

export const RecordRow = memo(function RecordRow({ record, onDelete }: Props): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const push = usePush();
  const openReader = useOpenReader();
  const { id, reference } = record;

  const edit = (): void => push('NoteEditor', { id });
  const remove = (): void => onDelete(id);
  // With its article gone, the editor is where the stored text can be read whole.
  const open =
    record.whereabouts.state === 'article-gone' ? edit : () => openReader(recordParams(record));

  return (
    <Column>
      <SwipeToDelete onDelete={remove}>
        {(isSwiping) => (
          <View testID="note-row" style={styles.row}>
            <Touchable role="link" style={styles.summary} onPress={() => isSwiping || open()}>
              <RecordEntry record={record} />
            </Touchable>
            <View style={styles.buttons}>
              <IconButton
                testID="edit-record"
                icon={record.kind === 'note' ? 'create-outline' : 'pricetag-outline'}
                size={18}
                label={t('notes.edit', { reference })}
                onPress={() => isSwiping || edit()}
              />
              <IconButton
                testID="delete-record"
                icon="trash-outline"
                size={18}
                label={t('notes.delete', { reference })}
                onPress={() => isSwiping || remove()}
              />
            </View>
          </View>
        )}
      </SwipeToDelete>
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  summary: {
    flex: 1,
    paddingLeft: GUTTER,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  buttons: { paddingRight: SPACE.sm },
}));
