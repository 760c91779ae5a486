import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { ChoicePanel } from '../../component/ChoicePanel';
import { Button } from '../../component/controls/Button';
import { Fact } from '../../component/Fact';
import { Notice } from '../../component/Notice';
import { Segmented } from '../../component/controls/Segmented';
import { Text } from '../../component/Text';
import { TextField } from '../../component/controls/TextField';
import { useAppDispatch } from '../../store/hooks';
import { hasICloud, tryAccount, turnSyncOn, type Tried } from '../../store/sync/connect';
import { SyncError, type SyncProblem } from '../../store/sync/remotes/remote';
import { readAddress, type AddressFault } from '../../store/sync/remotes/webdav/address';
import type { WebDavLogin } from '../../store/sync/remotes/webdav/folder';
import { useStrings } from '../../theme/i18n';

const KINDS = ['icloud', 'webdav'] as const;

export function ConnectForm({ onConnected }: { onConnected: () => void }): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isICloudSetUp] = useState(() => dispatch(hasICloud()));
  const [kind, setKind] = useState<(typeof KINDS)[number]>(isICloudSetUp ? 'icloud' : 'webdav');
  const typed = useRef<WebDavLogin>({ url: '', user: '', password: '' });
  const [fault, setFault] = useState<AddressFault | null>(null);
  const [state, setState] = useState<SyncProblem | 'connecting' | null>(null);
  const [question, setQuestion] = useState<Tried | null>(null);
  const attempt = useRef<AbortController>(null);
  useEffect(() => () => attempt.current?.abort(), [kind]);

  const run = (work: (stop: AbortSignal) => Promise<void>): void => {
    attempt.current?.abort();
    const { signal } = (attempt.current = new AbortController());
    setState('connecting');
    work(signal).then(
      () => setState(null),
      (error: unknown) =>
        signal.aborted || setState(error instanceof SyncError ? error.problem : 'storage'),
    );
  };
  const turnOn = async (tried: Tried): Promise<void> => {
    setQuestion(null);
    await dispatch(turnSyncOn(tried));
    onConnected();
    if (navigation.isFocused()) navigation.goBack();
  };
  const connectTo = (login: WebDavLogin | null): void =>
    run(async (stop) => {
      const tried = await dispatch(tryAccount(login, stop));
      if (stop.aborted) return;
      if (tried.replaces) setQuestion(tried);
      else await turnOn(tried);
    });
  const connect = (): void => {
    if (kind === 'icloud') return connectTo(null);
    const { url, user, password } = typed.current;
    const address = readAddress(url);
    setFault('fault' in address ? address.fault : null);
    if ('url' in address) connectTo({ ...address, user: user.trim(), password });
  };

  const field = (name: keyof WebDavLogin, props: Omit<TextInputProps, 'value'>): ReactElement => (
    <View style={styles.field}>
      <Text variant="label">{t(`sync.${name}`)}</Text>
      <TextField
        testID={`webdav-${name}`}
        label={t(`sync.${name}`)}
        autoCapitalize="none"
        autoCorrect={false}
        defaultValue={typed.current[name]}
        onChangeText={(text) => (typed.current[name] = text)}
        onSubmitEditing={connect}
        {...props}
      />
      {name === 'url' && fault && <Notice isAlert text={t(`sync.faults.${fault}`)} />}
    </View>
  );
  const canConnect = kind === 'webdav' || isICloudSetUp;

  return (
    <>
      <Segmented
        label={t('sync.remote')}
        values={KINDS}
        labelOf={(value) => t(`sync.${value}`)}
        testIDOf={(value) => `sync-${value}`}
        chosen={kind}
        onChoose={(next) => {
          setKind(next);
          setState(null);
        }}
      />
      {kind === 'webdav' && (
        <>
          {field('url', { inputMode: 'url', placeholder: 'https://' })}
          {field('user', { autoComplete: 'username' })}
          {field('password', { autoComplete: 'current-password', secureTextEntry: true })}
        </>
      )}
      <Text variant="small" tone="muted">
        {t(canConnect ? `sync.${kind}Advice` : 'sync.icloudMissing')}
      </Text>
      {state && state !== 'connecting' && <Notice isAlert text={t(`sync.problems.${state}`)} />}
      {canConnect && (
        <Button
          filled
          testID="sync-connect"
          label={t(state === 'connecting' ? 'sync.connecting' : 'sync.connect')}
          onPress={connect}
        />
      )}
      {question && (
        <ChoicePanel
          title={t('sync.replace')}
          main={{ label: t('sync.replaceYes'), onPress: () => run(() => turnOn(question)) }}
          other={{ label: t('sync.replaceNo'), onPress: () => setQuestion(null) }}
          onClose={() => setQuestion(null)}
        >
          <Text tone="muted">{t('sync.replaceAdvice')}</Text>
          <Fact label={t('sync.replaceBefore')}>
            <Text>{question.replaces}</Text>
          </Fact>
          <Fact label={t('sync.replaceAfter')}>
            <Text>{question.account}</Text>
          </Fact>
        </ChoicePanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
