interface DebouncedTask {
  /** Requests a run after the delay. Runs never overlap. */
  schedule(): void;
  /** Starts a requested run without waiting for the rest of the delay. */
  flush(): void;
  cancel(): void;
}

/** `task` must not reject. */
export function createDebouncedTask(task: () => Promise<void>, delayMs: number): DebouncedTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flush(): void {
    if (timer === undefined) return;
    cancel();
    lastRun = lastRun.then(task);
  }

  function schedule(): void {
    cancel();
    timer = setTimeout(flush, delayMs);
  }

  return { schedule, flush, cancel };
}
