import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { Notice } from '../../component/Notice';
import { Panel } from '../../component/Panel';
import { Text } from '../../component/Text';
import { useToast } from '../../component/Toast';
import { problemOf } from '../../store/api';
import { datedName } from '../../store/files/datedName';
import { asList, asMarkdown, type DigestWords } from '../../store/notes/digest';
import { useDigestQuery } from '../../store/notes/notesApi';
import { saveFile } from '../../store/files/userFiles';
import { formatCount } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { writeClipboard } from '../shared/clipboard';

interface Props {
  tag: string | null;
  onClose: () => void;
}

/** Reads first and offers after, since a browser lets only the press itself write the clipboard. */
export function ExportPanel({ tag, onClose }: Props): ReactElement {
  const { t } = useStrings();
  const toast = useToast();
  const { currentData: items, error } = useDigestQuery(tag);
  const [failure, setFailure] = useState<string | null>(null);
  const words: DigestWords = {
    title: tag === null ? t('digest.all') : t('digest.tagged', { tag }),
    states: { 'article-gone': t('notes.article-gone'), 'text-changed': t('notes.text-changed') },
  };
  const finish = (work: Promise<unknown>, message: string, failed: string): void => {
    work.then(
      (result) => {
        if (result === false) return;
        onClose();
        toast({ message });
      },
      () => setFailure(failed),
    );
  };

  return (
    <Panel title={t('digest.title')} onClose={onClose}>
      <View style={styles.body}>
        <Text>{words.title}</Text>
        {error ? (
          <Notice isAlert text={t(`storage.${problemOf(error)}`)} />
        ) : (
          <Text variant="small" tone="muted">
            {items ? t('digest.advice', { total: formatCount(items.length) }) : t('digest.reading')}
          </Text>
        )}
        {failure && <Notice isAlert text={failure} />}
        <Button
          filled
          disabled={!items?.length}
          label={t('digest.markdown')}
          onPress={() =>
            finish(
              saveFile(datedName('notes', 'md'), 'text/markdown', asMarkdown(items ?? [], words)),
              t('digest.saved'),
              t('backup.problems.file'),
            )
          }
        />
        <Button
          disabled={!items?.length}
          label={t('digest.copy')}
          onPress={() =>
            finish(
              writeClipboard(asList(items ?? [], words)),
              t('digest.copied'),
              t('digest.copyFailed'),
            )
          }
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
});
