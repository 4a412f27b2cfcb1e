import { useState, type ReactNode } from 'react';
import { CodeScreen } from '@/components/account/CodeScreen';
import { Intro } from '@/components/account/Intro';
import { SignInForm } from '@/components/account/SignInForm';
import { WelcomeArt } from '@/components/account/WelcomeArt';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FREE_CARD_LIMIT } from '@/lib/billing/plan';

export default function WelcomeScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<string>();
  if (sentTo) return <CodeScreen email={sentTo} onBack={() => setSentTo(undefined)} />;
  return (
    <Screen header={null}>
      <WelcomeArt />
      <Intro title={'Spend it before\nit’s gone.'}>
        Every gift card in one private wallet, with a reminder before each one expires.
      </Intro>
      <SignInForm email={email} onChangeEmail={setEmail} onCodeSent={setSentTo} />
      <Text variant="detail" color="muted" centered>
        Free for {FREE_CARD_LIMIT} cards. No payment card needed.
      </Text>
    </Screen>
  );
}
