import { useState, type ReactNode } from 'react';
import { CodeScreen } from '@/components/account/CodeScreen';
import { Intro } from '@/components/account/Intro';
import { SignInForm } from '@/components/account/SignInForm';
import { SwitchAccount } from '@/components/account/SignOutSheet';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/navigation';
import { useSessionStore } from '@/stores/sessionStore';

export default function SignInAgainScreen(): ReactNode {
  const email = useSessionStore((state) => state.account?.email ?? '');
  const [codeSent, setCodeSent] = useState(false);
  if (codeSent) return <CodeScreen email={email} onBack={() => setCodeSent(false)} onSignedIn={goBack} />;
  return (
    <Screen header={<Header title="Sign in" />}>
      <Intro icon="sync" title="Sign in again">
        Your sign-in has expired. Your cards and waiting changes are safe on this device, and sync as soon as
        you are back in.
      </Intro>
      <SignInForm email={email} onCodeSent={() => setCodeSent(true)} onSignedIn={goBack} />
      <SwitchAccount />
    </Screen>
  );
}
