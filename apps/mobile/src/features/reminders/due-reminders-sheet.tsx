import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { Button, plural, Sheet, Text } from '@/ui';
import { NoticeCard } from './notice-card';
import { describeDue, explainNothingDue } from './wording';

interface DueRemindersSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Due reminders all ask the same thing, so the newest stands for them. */
export const DueRemindersSheet = observer(function DueRemindersSheet({
  visible,
  onClose,
}: DueRemindersSheetProps): ReactElement {
  const engine = useEngine();
  const { reminders } = engine;
  const { due } = reminders;
  const newest = due.at(-1)?.text;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={newest ? plural(due.length, 'reminder') : 'Reminders'}
    >
      <Text tone="muted">{newest ? describeDue(due) : explainNothingDue(engine)}</Text>
      {newest && (
        <NoticeCard
          text={newest}
          buttons={reminders.buttonsFor(newest)}
          onAction={(action) => {
            onClose();
            void reminders.act(newest, action);
          }}
        />
      )}
      <Button
        label="Notification settings"
        variant={newest ? 'quiet' : 'soft'}
        onPress={() => {
          onClose();
          router.push('/notifications');
        }}
      />
    </Sheet>
  );
});
