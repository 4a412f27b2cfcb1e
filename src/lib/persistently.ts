const FIRST_PAUSE_MS = 2_000;
const LONGEST_PAUSE_MS = 120_000;

export type Persistent = {
  /** Resolves once a run that began after this call has ended, however it ended. */
  run: () => Promise<void>;
  stop: () => void;
};

/** Background work that runs one at a time, once more if asked meanwhile, and again after a failure, ever less often. */
export function persistently(work: () => Promise<void>): Persistent {
  let [wanted, stopped, failures] = [false, false, 0];
  let running: Promise<void> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false;
      failures = await work().then(
        () => 0,
        () => failures + 1,
      );
    }
    running = null;
    if (failures > 0 && !stopped)
      retry = setTimeout(run, Math.min(FIRST_PAUSE_MS * 2 ** (failures - 1), LONGEST_PAUSE_MS));
  }

  function run(): Promise<void> {
    clearTimeout(retry);
    wanted = true;
    return (running ??= Promise.resolve().then(drain));
  }

  function stop(): void {
    clearTimeout(retry);
    stopped = true;
  }

  return { run, stop };
}
