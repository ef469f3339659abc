import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { pageTray } from '@/platform/push';
import { useEngine } from '@/shell';
import { Banner, Button, Card, Text } from '@/ui';
import { openSettings } from './open-settings';

/** Says what stands between these settings and a notification, if anything does. */
export const PermissionNotice = observer(function PermissionNotice(): ReactElement | null {
  const { reminders } = useEngine();
  const { permission, denied } = reminders.notifier;
  if (pageTray) {
    return <Banner message="In a browser, notifications show inside this page while it is open." />;
  }
  if (permission === null || permission === 'granted') return null;
  return (
    <Card>
      <Text variant="heading">Notifications are off</Text>
      <Text tone="muted">
        {denied
          ? "Lectern can't remind you until you allow its notifications in your phone's settings."
          : "Lectern can't remind you until you allow its notifications."}
      </Text>
      {denied && <Button label="Open settings" onPress={openSettings} />}
      {permission === 'askable' && (
        <Button
          label="Allow notifications"
          variant={denied ? 'soft' : 'primary'}
          onPress={() => void reminders.askPermission()}
        />
      )}
    </Card>
  );
});
