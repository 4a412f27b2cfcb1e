import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { feel } from '@/device/haptics';
import type { PhotoSource } from '@/device/photoSources';
import { ServerError } from '@/lib/serverError';
import { messageOf } from '@/lib/userError';
import type { Bytes } from '@/lib/vault/crypto';
import { useDraftStore, type CardDraft } from '@/stores/draftStore';
import { scanCard } from '@/stores/scanCard';
import { WAYS_TO_ADD } from './navigation';

export type ScanFailure = {
  title: string;
  message: string;
  /** The photo was not at fault, so sending it again may work. */
  resendable?: boolean;
};

type Progress = {
  step: 'aiming' | 'taking' | 'reading' | 'read' | 'failed';
  photo?: Bytes;
  failure?: ScanFailure;
};

export type Scan = Progress & {
  start: (source: PhotoSource) => Promise<void>;
  resend: () => Promise<void>;
  /** Drops the photo, and any answer that is still to come. */
  reset: () => void;
  addByHand: () => void;
};

const AIMING: Progress = { step: 'aiming' };
const NOTHING_FOUND: ScanFailure = {
  title: 'No card details found',
  message: 'Show the side with the number, close up and without glare.',
};

function failureOf(error: unknown): ScanFailure {
  const resendable =
    error instanceof ServerError && ['unreachable', 'slow', 'failed'].includes(error.trouble);
  return { title: 'The scan did not work', message: messageOf(error), resendable };
}

function openForm(draft: CardDraft | null): void {
  useDraftStore.setState({ draft });
  router.replace(WAYS_TO_ADD.hand);
}

/** The way from a photo to the pre-filled form. */
export function useScan(): Scan {
  const [progress, setProgress] = useState(AIMING);
  const attempt = useRef<AbortController>(undefined);
  useEffect(() => () => attempt.current?.abort(), []);

  async function start(source: PhotoSource): Promise<void> {
    attempt.current?.abort();
    const own = (attempt.current = new AbortController());
    let photo: Bytes | undefined;
    function fail(failure: ScanFailure): void {
      // A request that ran out of time may still be waiting to leave.
      own.abort();
      feel('Error');
      setProgress({ step: 'failed', photo, failure });
    }

    try {
      setProgress({ step: 'taking' });
      photo = (await source()) ?? undefined;
      if (own.signal.aborted) return;
      if (!photo) return setProgress(AIMING);
      setProgress({ step: 'reading', photo });
      const prefill = await scanCard(photo, own.signal);
      if (own.signal.aborted) return;
      if (!prefill) return fail(NOTHING_FOUND);
      feel('Success');
      setProgress({ step: 'read', photo });
      openForm({ ...prefill, photo });
    } catch (error) {
      if (!own.signal.aborted) fail(failureOf(error));
    }
  }

  const { photo } = progress;
  return {
    ...progress,
    start,
    resend: () => start(async () => photo ?? null),
    reset() {
      attempt.current?.abort();
      setProgress(AIMING);
    },
    addByHand() {
      attempt.current?.abort();
      openForm(photo ? { card: {}, warnings: {}, photo } : null);
    },
  };
}
