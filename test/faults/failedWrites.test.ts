import { INJECTED_FAULT_MESSAGE, injectFault } from './faultInjection';
import { loadTargets, WRITING_USE_CASES } from './writingUseCases';
import { dumpDeviceState } from '../support/deviceState';
import { createPopulatedDevice } from '../support/populateDevice';
import { silenceHandledFailures } from '../support/silenceHandledFailures';

jest.mock('@/services/randomValues', () => ({ ...jest.requireActual('@/services/randomValues'), createSeed: () => 1 }));

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

let sharedTargets;

beforeAll(async () => {
  sharedTargets = await loadTargets();
});

silenceHandledFailures();

/** Returns what the device and its services hold, as JSON texts. Ids are masked, because each attempt makes new ones. */
async function readState(dependencies) {
  const { tables, keyValues } = await dumpDeviceState(dependencies);
  const services = {
    notifications: dependencies.reminderScheduler.listPendingNotifications(),
    widgetSnapshot: dependencies.widgetService.store.getState().snapshot,
    watchSnapshot: dependencies.watchService.store.getState().snapshot,
    watchInbox: await dependencies.watchService.listInboxMessages(),
  };
  const serializeValue = (value) => JSON.stringify(value).replace(UUID_PATTERN, 'id');
  return {
    tables: serializeValue(tables),
    keyValues: serializeValue(Object.entries(keyValues).sort()),
    services: serializeValue(services),
  };
}

/** Runs the use case on a new device, with the call at `failingCallIndex` failing. */
async function attemptUseCase({ runUseCase, prepare }, failingCallIndex) {
  const dependencies = await createPopulatedDevice();
  const targets = { ...sharedTargets, ...(await prepare?.(dependencies)) };
  const stateBefore = await readState(dependencies);
  const calls = injectFault(dependencies, failingCallIndex);

  let hasThrown = false;
  try {
    await runUseCase(dependencies, targets);
  } catch (error) {
    if (error.message !== INJECTED_FAULT_MESSAGE) throw error;
    hasThrown = true;
  }

  async function retryUseCase() {
    await runUseCase(dependencies, targets);
    return readState(dependencies);
  }
  return { calls: [...calls], hasThrown, stateBefore, state: await readState(dependencies), retryUseCase };
}

function areStatesEqual(firstState, secondState) {
  return Object.keys(firstState).every((part) => firstState[part] === secondState[part]);
}

async function findViolation({ isBackground }, { hasThrown, stateBefore, state, retryUseCase }, expectedState) {
  if (![stateBefore.tables, expectedState.tables].includes(state.tables)) return 'the tables are partly written';
  if (state.tables === stateBefore.tables && state.keyValues !== stateBefore.keyValues) return 'only MMKV is written';
  if (!hasThrown && !isBackground) return areStatesEqual(state, expectedState) ? null : 'the failure is not reported';
  return areStatesEqual(await retryUseCase(), expectedState) ? null : 'the retry reaches another state';
}

test.each(WRITING_USE_CASES.map(([name, runUseCase, options]) => ({ name, runUseCase, ...options })))(
  '$name is atomic whichever call fails, and a retry completes it',
  async (useCase) => {
    const { calls, stateBefore, state: expectedState } = await attemptUseCase(useCase);
    expect(areStatesEqual(stateBefore, expectedState)).toBe(false);

    const violations = [];
    for (const [callIndex, call] of calls.entries()) {
      const violation = await findViolation(useCase, await attemptUseCase(useCase, callIndex), expectedState);
      if (violation) violations.push({ callIndex, call, violation });
    }
    expect(violations).toEqual([]);
  },
);
