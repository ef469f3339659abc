import { emailSchema } from '@lectern/domain';
import type { Failure } from '@lectern/offline';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useSession } from '@/shell';
import { Banner, Button, goBack } from '@/ui';
import { Door } from './door';
import { EmailField } from './email-field';

type Request =
  | { kind: 'editing' | 'sending' }
  | { kind: 'invalid'; message: string }
  | { kind: 'sent'; email: string }
  | Failure;

export function ForgotPasswordScreen(): ReactElement {
  const session = useSession();
  const { email: typed = '' } = useLocalSearchParams();
  const [email, setEmail] = useState(String(typed));
  const [request, setRequest] = useState<Request>({ kind: 'editing' });

  async function send(): Promise<void> {
    if (request.kind === 'sending') return;
    const { data: address, error } = emailSchema.safeParse(email);
    if (error) return setRequest({ kind: 'invalid', message: error.issues[0]?.message ?? '' });
    setRequest({ kind: 'sending' });
    const outcome = await session.requestPasswordReset(address);
    setRequest(outcome.kind === 'ok' ? { kind: 'sent', email: address } : outcome);
  }

  return (
    <Door
      back="/sign-in"
      icon="key"
      title="Forgot password"
      caption="Get a link to set a new one."
      unreachable={request.kind === 'offline'}
    >
      {request.kind === 'sent' ? (
        <>
          <Banner
            tint="brand"
            icon="mail-outline"
            title="Check your e-mail"
            message={`If ${request.email} belongs to a student, a link is on its way. It works once.`}
          />
          <Button label="Back to sign in" onPress={() => goBack('/sign-in')} />
        </>
      ) : (
        <>
          <EmailField
            value={email}
            error={request.kind === 'invalid' ? request.message : null}
            enterKeyHint="send"
            onChangeText={setEmail}
            onSubmitEditing={() => void send()}
          />
          {(request.kind === 'transient' || request.kind === 'refused') && (
            <Banner tint="danger" message={request.message} />
          )}
          <Button label="Send link" busy={request.kind === 'sending'} onPress={() => void send()} />
        </>
      )}
    </Door>
  );
}
