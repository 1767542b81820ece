export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs at most `maxCount` tasks at once, in call order. */
export function createConcurrencyLimit(maxCount: number): RunTask {
  const waiters: (() => void)[] = [];
  let activeCount = 0;
  return async task => {
    if (activeCount < maxCount) {
      activeCount += 1;
    } else {
      await new Promise<void>(resolve => waiters.push(resolve));
    }
    try {
      return await task();
    } finally {
      const resumeWaiter = waiters.shift();
      if (resumeWaiter) {
        resumeWaiter();
      } else {
        activeCount -= 1;
      }
    }
  };
}
