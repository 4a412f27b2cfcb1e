const FIRST_PAUSE_MS = 2_000;
const LONGEST_PAUSE_MS = 300_000;

/** Background work that runs one at a time, once more if asked meanwhile, and again after a failure, ever less often. */
export function persistently(work: () => Promise<void>): { run: () => void; stop: () => void } {
  let [running, wanted, stopped, failures] = [false, false, false, 0];
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    running = true;
    while (wanted && !stopped) {
      wanted = false;
      failures = await work().then(
        () => 0,
        () => failures + 1,
      );
    }
    running = false;
    if (failures > 0 && !stopped)
      retry = setTimeout(run, Math.min(FIRST_PAUSE_MS * 2 ** (failures - 1), LONGEST_PAUSE_MS));
  }

  function run(): void {
    clearTimeout(retry);
    wanted = true;
    if (!running) void drain();
  }

  function stop(): void {
    clearTimeout(retry);
    stopped = true;
  }

  return { run, stop };
}
