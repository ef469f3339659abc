import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useEngine } from '@/shell';
import { ConfirmSheet, formatDate, IconTile, ListRow, showToast } from '@/ui';

const NOT_CONFIRMED = "Couldn't confirm the request on this phone. Try again.";

export const DeletionRow = observer(function DeletionRow(): ReactElement {
  const { account, report } = useEngine();
  const [asking, setAsking] = useState<{ busy?: boolean; error?: string } | null>(null);
  const requestedAt = account.deletionRequestedAt;

  async function request(): Promise<void> {
    setAsking({ busy: true });
    const outcome = await account.requestDeletion().catch(report);
    if (!outcome) return setAsking({ error: NOT_CONFIRMED });
    if (outcome.kind !== 'ok') return setAsking({ error: outcome.message });
    setAsking(null);
    showToast('Your college has recorded your request.');
  }

  return (
    <>
      <ListRow
        plain
        title={requestedAt ? 'Data deletion requested' : 'Request data deletion'}
        caption={requestedAt && `Recorded by your college on ${formatDate(requestedAt)}`}
        leading={<IconTile icon="trash-outline" tint="danger" size={32} />}
        onPress={requestedAt ? undefined : () => setAsking({})}
      />
      <ConfirmSheet
        danger
        visible={asking !== null}
        title="Request data deletion?"
        message="Your college will be asked to erase your account, progress, answers, essays and photos. You can keep studying until it does. Once erased, they cannot be brought back."
        confirmLabel="Send request"
        busy={asking?.busy}
        error={asking?.error}
        onConfirm={() => void request()}
        onClose={() => setAsking(null)}
      />
    </>
  );
});
