import type { PrefsWrite } from '@lectern/domain';
import { isQuietTime } from '@lectern/domain/reminders';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CoursePending, SyncNotices } from '@/features/course';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import { Banner, Card, Divider, Screen, SectionTitle, SwitchRow, Text } from '@/ui';
import { PermissionNotice } from './permission-notice';
import { TimeRow } from './time-row';

export const NotificationSettingsScreen = observer(
  function NotificationSettingsScreen(): ReactElement {
    // Before the first sync the settings on show would be the defaults, not the student's.
    const synced = useEngine().account.cursor !== undefined;
    return (
      <Screen back="/profile" title="Notification settings">
        <PermissionNotice />
        {synced ? <Settings /> : <CoursePending />}
      </Screen>
    );
  },
);

const Settings = observer(function Settings(): ReactElement {
  const engine = useEngine();
  const { reminders } = engine;
  const { prefs } = reminders;
  const field = <Name extends keyof PrefsWrite>(name: Name) => ({
    value: prefs[name],
    onChange: (value: PrefsWrite[Name]) => attempt(engine, reminders.savePrefs({ [name]: value })),
  });

  return (
    <>
      <Card flush>
        <SwitchRow
          title="Study reminders"
          caption="Skipped if you watched a class"
          {...field('studyReminders')}
        />
        <Divider />
        <TimeRow label="Reminder time" {...field('reminderTime')} />
      </Card>
      {prefs.studyReminders && isQuietTime(prefs.reminderTime, prefs) && (
        <Banner
          tint="due"
          icon="moon-outline"
          message="This time is in your quiet hours, so the reminder will wait until they end."
        />
      )}
      <Card flush>
        <SwitchRow title="New content" caption="When a class is added" {...field('newContent')} />
        <Divider />
        <SwitchRow
          title="Essay feedback"
          caption="When an essay is reviewed"
          {...field('feedback')}
        />
      </Card>
      <SectionTitle>Quiet hours</SectionTitle>
      <Card flush>
        <TimeRow label="Quiet from" {...field('quietStart')} />
        <Divider />
        <TimeRow label="Quiet until" {...field('quietEnd')} />
      </Card>
      <Text variant="caption" tone="muted">
        {prefs.quietStart === prefs.quietEnd
          ? 'Both times are the same, so you have no quiet hours.'
          : 'Notifications wait until quiet hours end. For none, choose the same time twice.'}
      </Text>
      <SyncNotices />
    </>
  );
});
