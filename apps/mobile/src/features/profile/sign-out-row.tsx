import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useEngine, useSession } from '@/shell';
import { Banner, Button, IconTile, ListRow, plural, Sheet, Text } from '@/ui';

type Step = 'closed' | 'sending' | 'asking' | 'keeping' | 'deleting';

export const SignOutRow = observer(function SignOutRow(): ReactElement {
  const session = useSession();
  const { downloads, queue, report } = useEngine();
  const [step, setStep] = useState<Step>('closed');
  const leaving = step === 'keeping' || step === 'deleting';
  const unsent = queue.unsent.length;
  const downloadCount = new Set([...downloads.doneIds, ...downloads.queuedIds]).size;

  async function ask(): Promise<void> {
    setStep('sending');
    await session.flushBeforeSignOut();
    setStep((current) => (current === 'sending' ? 'asking' : current));
  }

  function signOut(keepDownloads: boolean): void {
    setStep(keepDownloads ? 'keeping' : 'deleting');
    session.signOut({ keepDownloads }).catch(report);
  }

  function close(): void {
    if (!leaving) setStep('closed');
  }

  return (
    <>
      <ListRow
        plain
        title="Sign out"
        leading={<IconTile icon="log-out-outline" tint="neutral" size={32} />}
        onPress={() => void ask()}
      />
      <Sheet visible={step !== 'closed'} title="Sign out?" onClose={close}>
        {unsent > 0 && step === 'sending' && (
          <Banner icon="sync-outline" message={`Sending ${plural(unsent, 'change')}…`} />
        )}
        {unsent > 0 && step !== 'sending' && (
          <Banner
            tint="due"
            title={`${plural(unsent, 'change')} not synced`}
            message="Unsynced work stays on this phone, and is sent when you next sign in here."
          />
        )}
        <Text tone="muted">
          {downloadCount > 0
            ? `You have ${plural(downloadCount, 'download')} on this phone. If you keep them, only you can open them, after signing in again.`
            : 'You will need a connection and your password to sign in again.'}
        </Text>
        <Button
          label={downloadCount > 0 ? 'Sign out and keep downloads' : 'Sign out'}
          busy={step === 'keeping'}
          disabled={step !== 'asking'}
          onPress={() => signOut(true)}
        />
        {downloadCount > 0 && (
          <Button
            label="Sign out and delete downloads"
            variant="danger"
            busy={step === 'deleting'}
            disabled={step !== 'asking'}
            onPress={() => signOut(false)}
          />
        )}
        <Button label="Cancel" variant="quiet" disabled={leaving} onPress={close} />
      </Sheet>
    </>
  );
});
