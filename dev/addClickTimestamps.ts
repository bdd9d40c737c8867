const CLICK_SERIES_GAP_MS = 1000;

/**
 * Gives each click the `timestamp` that a touch has on a phone, by which the kit recognizes a double tap. The two clicks
 * of a double click share one value, so that quick single clicks, as in a test, all count.
 */
export function addClickTimestamps(): void {
  let timestamp = 0;
  function stampClick(event: MouseEvent): void {
    if (event.detail !== 2) timestamp += CLICK_SERIES_GAP_MS;
    Object.assign(event, { timestamp });
  }
  globalThis.document?.addEventListener('click', stampClick, { capture: true });
}
