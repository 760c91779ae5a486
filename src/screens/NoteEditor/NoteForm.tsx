import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoicePanel } from '../../component/ChoicePanel';
import { Button } from '../../component/controls/Button';
import { Notice } from '../../component/Notice';
import { AboveKeyboard, ScrollingPage } from '../../component/Page';
import { RecordQuote } from '../../component/law/RecordSummary';
import { Text } from '../../component/Text';
import { TextField } from '../../component/controls/TextField';
import { useArticlesQuery } from '../../store/library/libraryApi';
import type { AutosaveStart } from '../../store/notes/autosave';
import {
  bodyProblem,
  countCharacters,
  formatTags,
  LIMITS,
  parseTags,
  tagsProblem,
  type Content,
} from '../../store/notes/content';
import { locateRecord } from '../../store/notes/record';
import { formatCount, joinSentences } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { RecordCautions } from '../shared/RecordCautions';
import type { Params } from '../shared/routes';
import { useAutosave } from './useAutosave';

interface Props {
  start: AutosaveStart;
  address: Params<'NoteEditor'>;
}

export function NoteForm({ start, address }: Props): ReactElement {
  const { t } = useStrings();
  const navigation = useNavigation();
  const { state: editing, autosave, discard } = useAutosave(start);
  const { record, typed, status, failure, forked, replaced, generations } = editing;
  // A field that is made afresh, for text from elsewhere, takes back the focus that it had.
  const [focused, setFocused] = useState<keyof Content | null>(
    start.status === 'new' ? 'body' : null,
  );
  const keepsFocus = (field: keyof Content) => ({
    autoFocus: focused === field,
    onFocus: () => setFocused(field),
    onBlur: () => setFocused(null),
  });
  // A conflict copy has an id of its own, and a reload must open that.
  useEffect(() => {
    if (address.id !== record.id) navigation.dispatch(CommonActions.setParams({ id: record.id }));
  }, [address.id, navigation, record.id]);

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
  const { data: articles } = useArticlesQuery([record.articleId]);
  const whereabouts = articles
    ? locateRecord(record, articles[record.articleId])
    : ({ state: 'found' } as const);

  return (
    <AboveKeyboard>
      <ScrollingPage fills={isNote}>
        <View style={styles.form}>
          <RecordQuote
            record={record}
            whereabouts={whereabouts}
            lines={isNote && whereabouts.state === 'found' ? 3 : undefined}
          />
          <RecordCautions
            articleId={record.articleId}
            notice={articles?.[record.articleId]?.notice}
          />
          {forked && <Notice isAlert text={t('editor.forked')} />}
          {replaced && !forked && <Notice isAlert text={t('editor.replaced')} />}
          {status === 'deleted' && (
            <Notice isAlert text={t('editor.deleted')}>
              <Button label={t('editor.keep')} onPress={() => void autosave.keep(record)} />
            </Notice>
          )}
          {failure && (
            <Notice isAlert text={joinSentences(t('editor.failed'), t(`storage.${failure}`))}>
              <Button label={t('common.retry')} onPress={() => void autosave.flush()} />
            </Notice>
          )}
          {isNote && (
            <View style={[styles.field, styles.grows]}>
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
                key={generations.body}
                testID="note-body"
                label={t('editor.body')}
                multiline
                {...keepsFocus('body')}
                defaultValue={typed.body}
                onChangeText={(body) => autosave.change({ body })}
                style={styles.body}
              />
            </View>
          )}
          <View style={styles.field}>
            <Text variant="label">{t('editor.tags')}</Text>
            <TextField
              key={generations.tags}
              testID="note-tags"
              label={t('editor.tags')}
              placeholder={t('editor.tagsHint')}
              autoCapitalize="none"
              {...keepsFocus('tags')}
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
        <ChoicePanel
          title={t('editor.leave')}
          main={{ label: t('editor.keepEditing'), onPress: () => setLeaving(null) }}
          other={{
            label: t('editor.discard'),
            onPress: () => void discard().then(() => navigation.dispatch(leaving)),
          }}
          onClose={() => setLeaving(null)}
        >
          <Text tone="muted">{t('editor.leaveAdvice')}</Text>
        </ChoicePanel>
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  grows: { flexGrow: 1 },
  form: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.lg },
  field: { gap: 6 },
  between: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  // The field shrinks above a keyboard and scrolls its own text, so the caret stays in sight.
  body: { flexGrow: 1, flexBasis: 0, minHeight: 120, lineHeight: 25, textAlignVertical: 'top' },
});
