import { credentialsSchema } from '@lectern/domain';
import type { Failure } from '@lectern/offline';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { reportError } from '@/platform/report-error';
import { useSession } from '@/shell';
import { Banner, Button, space, TextField, type TextFieldHandle } from '@/ui';
import { Door } from './door';
import { EmailField } from './email-field';

interface Problems {
  email?: string;
  password?: string;
  form?: string;
  unreachable?: boolean;
}

const NOT_STORED = "Couldn't store your sign-in on this device. Free some space, then try again.";

function problemsOf(failure: Failure): Problems {
  if (failure.kind === 'offline') return { unreachable: true };
  const wrong = failure.kind === 'refused' && failure.code === 'wrong_credentials';
  return wrong ? { password: failure.message } : { form: failure.message };
}

export function SignInScreen(): ReactElement {
  const session = useSession();
  const [ended] = useState(() => (session.state.kind === 'signed-out' ? session.state : null));
  const [email, setEmail] = useState(ended?.email ?? '');
  const [password, setPassword] = useState('');
  const [problems, setProblems] = useState<Problems>({});
  const [busy, setBusy] = useState(false);
  const passwordField = useRef<TextFieldHandle>(null);

  async function signIn(): Promise<void> {
    if (busy) return;
    const checked = credentialsSchema.safeParse({ email, password });
    if (!checked.success) {
      const about = (field: string): string | undefined =>
        checked.error.issues.find(({ path }) => path[0] === field)?.message;
      return setProblems({ email: about('email'), password: about('password') });
    }
    setProblems({});
    setBusy(true);
    try {
      const outcome = await session.signIn(checked.data);
      if (outcome.kind !== 'ok') setProblems(problemsOf(outcome));
    } catch (error) {
      reportError(error);
      setProblems({ form: NOT_STORED });
    }
    setBusy(false);
  }

  return (
    <Door
      icon="school"
      title="Lectern"
      caption="Your classes, wherever you are."
      unreachable={problems.unreachable === true}
    >
      {ended?.expired && (
        <Banner
          title="Your sign-in has ended"
          message="Sign in again to carry on. Your progress and downloads are still here."
        />
      )}
      <EmailField
        value={email}
        error={problems.email}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => {
          setEmail(text);
          setProblems({ ...problems, email: undefined });
        }}
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <TextField
        ref={passwordField}
        label="Password"
        password
        value={password}
        error={problems.password}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={(text) => {
          setPassword(text);
          setProblems({ ...problems, password: undefined });
        }}
        onSubmitEditing={() => void signIn()}
      />
      {problems.form !== undefined && <Banner tint="danger" message={problems.form} />}
      <View style={{ gap: space.xs }}>
        <Button label="Sign in" busy={busy} onPress={() => void signIn()} />
        <Button
          label="Forgot password?"
          variant="quiet"
          compact
          onPress={() =>
            router.push({ pathname: '/forgot-password', params: email ? { email } : {} })
          }
        />
      </View>
    </Door>
  );
}
