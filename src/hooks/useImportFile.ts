import { useRef, useState } from 'react';
import { pickFile } from '@/device/pickFile';
import type { SealedBackup } from '@/lib/transfer/backup';
import { openFile, type OpenedFile } from '@/lib/transfer/openFile';
import type { Reading } from '@/lib/transfer/reading';
import type { Corrections } from '@/lib/transfer/sheet/readSheet';
import { toastFailure } from '@/stores/toastStore';
import { catchUp, readBackup, readTable } from '@/stores/transfer';
import { useAction, type Action } from './useAction';

/** A file that has been read and not yet imported. */
export type Draft = { name: string; file: OpenedFile; corrections: Corrections; reading: Reading };

type ImportFile = {
  choose: Action<[]>;
  /** A backup has been chosen and waits for its passphrase. */
  needsPassphrase: boolean;
  unlock: (passphrase: string) => Promise<void>;
  cancelUnlock: () => void;
  draft: Draft | null;
  correct: (changes: Corrections) => void;
  discard: () => void;
};

/** The way from the picker to the preview. The file's content lives here, and so goes when the screen does. */
export function useImportFile(): ImportFile {
  const [backup, setBackup] = useState<{ name: string; sealed: SealedBackup } | null>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  const wanted = useRef<Corrections>({});

  const choose = useAction(async () => {
    const picked = await pickFile();
    if (!picked) return;
    const file = openFile(picked.bytes);
    void catchUp();
    wanted.current = {};
    if (file.kind === 'backup') setBackup({ name: picked.name, sealed: file.sealed });
    else setDraft({ name: picked.name, file, corrections: {}, reading: await readTable(file, {}) });
  });

  async function unlock(passphrase: string): Promise<void> {
    if (!backup) return;
    const { name, sealed } = backup;
    setDraft({
      name,
      file: { kind: 'backup', sealed },
      corrections: {},
      reading: await readBackup(sealed, passphrase),
    });
  }

  function correct(changes: Corrections): void {
    const file = draft?.file;
    if (file?.kind !== 'sheet') return;
    const corrections = (wanted.current = { ...wanted.current, ...changes });
    readTable(file, corrections).then((reading) => {
      // A long file is read in stretches, so a later correction can overtake this one.
      if (wanted.current !== corrections) return;
      setDraft((shown) => (shown?.file === file ? { ...shown, corrections, reading } : shown));
    }, toastFailure);
  }

  return {
    choose,
    needsPassphrase: backup !== null,
    unlock,
    cancelUnlock: () => setBackup(null),
    draft,
    correct,
    discard: () => setDraft(null),
  };
}
