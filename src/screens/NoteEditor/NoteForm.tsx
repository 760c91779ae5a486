import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Notice } from '../../component/Notice';
import { ScrollingPage } from '../../component/Page';
import { Panel } from '../../component/Panel';
import { RecordQuote } from '../../component/RecordSummary';
import { Text } from '../../component/Text';
import { TextField } from '../../component/TextField';
import type { Article } from '../../store/library/articles';
import type { AutosaveStart } from '../../store/notes/autosave';
import {
  bodyProblem,
  countCharacters,
  formatTags,
  LIMITS,
  parseTags,
  tagsProblem,
} from '../../store/notes/content';
import { useRecordQuery } from '../../store/notes/notesApi';
import { locateRecord } from '../../store/notes/record';
import { formatCount } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { useAutosave } from './useAutosave';

interface Props {
  start: AutosaveStart;
  /** The record's article in today's pack, if it is still there. */
  article: Article | undefined;
}

export function NoteForm({ start, article }: Props): ReactElement {
  const { t } = useStrings();
  const navigation = useNavigation();
  const [{ record, typed, status, failure, forked, generation }, autosave] = useAutosave(start);
  const { data: stored } = useRecordQuery(record.id);
  useEffect(() => {
    if (stored) autosave.follow(stored);
  }, [autosave, status, stored]);

  const isNote = record.kind === 'note';
  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(isNote ? 'editor.note' : 'editor.favourite'),
      headerRight: () => <Button label={t('editor.done')} onPress={navigation.goBack} />,
    });
  }, [isNote, navigation, t]);

  const length = countCharacters(typed.body);
  const isTooLong = bodyProblem(typed.body) !== null;
  const tagsFault = tagsProblem(typed.tags);
  const isBlocked = isTooLong || tagsFault !== null || failure !== null;
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isBlocked, ({ data }) => setLeaving(data.action));
  const { state } = locateRecord(record, article);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.fills}
    >
      <ScrollingPage>
        <View style={styles.form}>
          <RecordQuote
            record={record}
            state={state}
            lines={isNote && state === 'found' ? 3 : undefined}
          />
          {forked && <Notice isAlert text={t('editor.forked')} />}
          {failure && (
            <Notice isAlert text={`${t('editor.failed')} ${t(`storage.${failure}`)}`}>
              <Button label={t('common.retry')} onPress={() => void autosave.flush()} />
            </Notice>
          )}
          {isNote && (
            <View style={styles.field}>
              <View style={styles.between}>
                <Text variant="label">{t('editor.body')}</Text>
                <Text variant="caption" tone={isTooLong ? 'accent' : 'muted'}>
                  {formatCount(length)} / {formatCount(LIMITS.body)}
                </Text>
              </View>
              {isTooLong && (
                <Notice
                  isAlert
                  text={t('editor.tooLong', {
                    limit: formatCount(LIMITS.body),
                    excess: formatCount(length - LIMITS.body),
                  })}
                />
              )}
              <TextField
                key={generation}
                testID="note-body"
                label={t('editor.body')}
                multiline
                autoFocus={!start.isStored}
                defaultValue={typed.body}
                onChangeText={(body) => autosave.change({ body })}
                style={styles.body}
              />
            </View>
          )}
          <View style={styles.field}>
            <Text variant="label">{t('editor.tags')}</Text>
            <TextField
              key={generation}
              testID="note-tags"
              label={t('editor.tags')}
              placeholder={t('editor.tagsHint')}
              autoCapitalize="none"
              defaultValue={formatTags(typed.tags)}
              onChangeText={(tags) => autosave.change({ tags: parseTags(tags) })}
            />
            {tagsFault && (
              <Notice
                isAlert
                text={t(`editor.${tagsFault}`, {
                  limit: tagsFault === 'tooManyTags' ? LIMITS.tags : LIMITS.tagLength,
                })}
              />
            )}
            <View style={styles.between}>
              <Text variant="caption" tone="muted" style={styles.fills} numberOfLines={3}>
                {typed.tags.map((tag) => `#${tag}`).join('   ')}
              </Text>
              <Text variant="caption" tone={isBlocked ? 'accent' : 'muted'} testID="save-status">
                {t(`editor.status.${isBlocked ? 'blocked' : status}`)}
              </Text>
            </View>
          </View>
        </View>
      </ScrollingPage>
      {leaving && (
        <Panel title={t('editor.leave')} onClose={() => setLeaving(null)}>
          <View style={styles.question}>
            <Text tone="muted">{t('editor.leaveAdvice')}</Text>
            <Button filled label={t('editor.keepEditing')} onPress={() => setLeaving(null)} />
            <Button
              label={t('editor.discard')}
              onPress={() => {
                autosave.discard();
                navigation.dispatch(leaving);
              }}
            />
          </View>
        </Panel>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  form: { gap: SPACE.lg, paddingTop: SPACE.lg },
  field: { gap: 6 },
  between: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  body: { height: 260, lineHeight: 25, textAlignVertical: 'top' },
  question: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
});
