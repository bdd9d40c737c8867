/** Records a failure that the app has handled. Nothing leaves the device. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}

/** Runs an optional effect, such as a sound, whose failure must not interrupt the user. It never rejects. */
export async function runIgnoringFailure(operation: string, task: () => unknown): Promise<void> {
  try {
    await task();
  } catch (error) {
    logFailure(operation, error);
  }
}
