/** Records a failure that the app has handled. Nothing leaves the device. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
