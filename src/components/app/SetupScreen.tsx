import type { ReactNode } from 'react';
import { Intro } from '@/components/account/Intro';
import { Banner } from '@/components/ui/Banner';
import { RowPanel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';

export function SetupScreen(): ReactNode {
  return (
    <Screen>
      <Intro icon="server" title="Connect Spendby to its server">
        This build has no Supabase project yet. Put these two settings in a file named .env, then start or
        build the app again.
      </Intro>
      <RowPanel>
        <Row title="EXPO_PUBLIC_SUPABASE_URL" subtitle="The project’s address, starting with https://" />
        <Row title="EXPO_PUBLIC_SUPABASE_ANON_KEY" subtitle="Its publishable key, never a secret one" />
      </RowPanel>
      <Banner
        tone="brand"
        message="The file .env.example shows the layout, and docs/deploying.md sets up the project."
      />
    </Screen>
  );
}
