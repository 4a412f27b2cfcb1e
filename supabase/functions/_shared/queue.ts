// Shared with the app. It lives here because a deployed function cannot import from src/.
type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks sequentially in call order. A task's result or error goes to its caller and is not retained. */
export function createQueue(): Queue {
  let tail: Promise<void> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
}
