import type { ReactNode } from 'react';
import { SecretSheet } from '@/components/account/SecretSheet';
import { ChooseFile } from '@/components/transfer/ChooseFile';
import { ImportPreview } from '@/components/transfer/ImportPreview';
import { useImportFile } from '@/hooks/useImportFile';

export default function ImportScreen(): ReactNode {
  const { choose, needsPassphrase, unlock, cancelUnlock, draft, correct, discard } = useImportFile();
  return (
    <>
      {draft ? (
        <ImportPreview draft={draft} onCorrect={correct} onDiscard={discard} />
      ) : (
        <ChooseFile choose={choose} />
      )}
      <SecretSheet
        open={needsPassphrase}
        onClose={cancelUnlock}
        title="Open backup"
        message="Enter the vault passphrase that you had when this backup was made."
        field={{ label: 'Backup passphrase' }}
        submitLabel="Open"
        onSubmit={unlock}
      />
    </>
  );
}
