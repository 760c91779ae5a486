import { useState, type ReactElement } from 'react';
import { ChoicePanel } from '../../component/ChoicePanel';
import { Notice } from '../../component/Notice';
import { Text } from '../../component/Text';
import { useToast } from '../../component/Toast';
import { problemOf } from '../../store/api';
import { datedName } from '../../store/files/datedName';
import { asList, asMarkdown, type DigestWords } from '../../store/notes/digest';
import { useDigestQuery } from '../../store/notes/notesApi';
import { saveFile } from '../../store/files/userFiles';
import { formatCount } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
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
  const save = (): void =>
    finish(
      saveFile(datedName('notes', 'md'), 'text/markdown', asMarkdown(items ?? [], words)),
      t('digest.saved'),
      t('backup.problems.file'),
    );
  const copy = (): void =>
    finish(writeClipboard(asList(items ?? [], words)), t('digest.copied'), t('digest.copyFailed'));

  return (
    <ChoicePanel
      title={t('digest.title')}
      main={{ label: t('digest.markdown'), onPress: save }}
      other={{ label: t('digest.copy'), onPress: copy }}
      disabled={!items?.length}
      onClose={onClose}
    >
      <Text>{words.title}</Text>
      {error ? (
        <Notice isAlert text={t(`storage.${problemOf(error)}`)} />
      ) : (
        <Text variant="small" tone="muted">
          {items ? t('digest.advice', { total: formatCount(items.length) }) : t('digest.reading')}
        </Text>
      )}
      {failure && <Notice isAlert text={failure} />}
    </ChoicePanel>
  );
}
