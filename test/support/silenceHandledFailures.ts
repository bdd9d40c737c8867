/** Hides the warnings that logFailure prints for handled faults, in each test of the calling file or block. */
export function silenceHandledFailures() {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    console.warn.mockRestore();
  });
}
