import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { IconButton } from '../../../component/controls/IconButton';
import { Notice } from '../../../component/Notice';
import { calendarFile } from '../../../store/daily/reminder/calendarFile';
import { openSystemSettings } from '../../../store/daily/reminder/notifications';
import { switchReminder } from '../../../store/daily/reminder/permission';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changePreferences } from '../../../store/settings/preferences';
import { selectSettings } from '../../../store/settings/settingsSlice';
import { saveFile } from '../../../store/files/userFiles';
import { useStrings } from '../../../theme/i18n';
import { SPACE } from '../../../theme/metrics';
import { ORIGIN } from '../../shared/origin';
import { ActionRow, Remark, Row, Section, SwitchRow } from '../rows';
import { SourceRow } from './SourceRow';
import { TimeField } from './TimeField';

function Denied(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  return (
    <View testID="reminder-denied" style={styles.denied}>
      <Notice isAlert text={t(openSystemSettings ? 'daily.denied' : 'daily.deniedInBrowser')}>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => void dispatch(switchReminder(false))}
        />
      </Notice>
      {openSystemSettings && (
        <Button label={t('daily.openSettings')} onPress={() => void openSystemSettings?.()} />
      )}
    </View>
  );
}

export function DailySection(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const { reminder, reminderTime: time } = useAppSelector(selectSettings);
  const saveCalendar = (): void => {
    const text = calendarFile({ title: t('daily.calendarTitle'), time, url: `${ORIGIN}daily` });
    void saveFile('civil-code-daily.ics', 'text/calendar', text);
  };
  return (
    <Section title={t('daily.title')}>
      <SourceRow />
      <SwitchRow
        testID="reminder-switch"
        label={t('daily.reminder')}
        isOn={reminder === 'on'}
        onChange={(isOn) => void dispatch(switchReminder(isOn))}
      />
      {reminder === 'denied' && <Denied />}
      <Row label={t('daily.time')}>
        <TimeField
          label={t('daily.time')}
          time={time}
          onChange={(reminderTime) => void dispatch(changePreferences({ reminderTime }))}
        />
      </Row>
      {Platform.OS === 'web' && (
        <>
          <ActionRow
            testID="reminder-calendar"
            label={t('daily.calendar')}
            onPress={saveCalendar}
          />
          <Remark text={t('daily.onlyWhileOpen')} />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ denied: { paddingBottom: SPACE.sm } });
