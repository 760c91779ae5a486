import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleName } from '../../component/law/articleName';
import { documentName } from '../../component/law/documentName';
import { Icon } from '../../component/Icon';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { selectDocumentsById } from '../../store/library/librarySlice';
import type { ListedRecord } from '../../store/notes/notesApi';
import type { Change } from '../../store/pack/changes';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { RecordEntry } from '../shared/RecordEntry';
import { useOpenReader } from '../shared/routes';

/** It opens in the editor, which has the words as they read when it was made. */
export function AffectedRecord({ record }: { record: ListedRecord }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      testID="affected-record"
      style={styles.row}
      onPress={() => navigation.navigate('NoteEditor', { id: record.id })}
    >
      <RecordEntry record={record} />
    </Touchable>
  );
}

export function ChangedText({ change }: { change: Change }): ReactElement | null {
  const { t, language } = useStrings();
  const openReader = useOpenReader();
  const { id, kind, article, goneFrom } = change;
  const source = useAppSelector(selectDocumentsById).get(documentIdOf(id)) ?? goneFrom;
  if (!source) return null;

  const title = documentName(language, source);
  const name = article && articleName(language, article);
  const remark = goneFrom
    ? t('changes.gone')
    : kind === 'changed' && !article && t('changes.notice');
  const words = (
    <View style={styles.words}>
      <Text lang={title.lang}>
        {title.text}{' '}
        {name && (
          <Text lang={name.lang} tone="accent">
            {name.text}
          </Text>
        )}
      </Text>
      {remark && (
        <Text variant="small" tone="muted">
          {remark}
        </Text>
      )}
    </View>
  );
  const row = { testID: `change-${kind}-${id}`, style: [styles.row, styles.across] };
  if (goneFrom) return <View {...row}>{words}</View>;
  return (
    <Touchable role="link" {...row} onPress={() => openReader({ id })}>
      {words}
      <Icon name="chevron-forward" size={17} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  across: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
