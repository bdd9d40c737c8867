import { startRun } from '@/usecases/runs/startRun';

import { pressControl, renderApp } from './renderApp';
import { createTestDependencies } from './testDependencies';
import { ROUTINE_SOURCE, saveTestRoutine } from './testRoutine';

/** Opens the Player from Today, at the first get-ready interval of the test routine. */
export async function renderPlayer(routineOptions) {
  const dependencies = await createTestDependencies({ premium: true });
  await saveTestRoutine(dependencies, routineOptions);
  const { runId } = await startRun(dependencies, ROUTINE_SOURCE);
  const app = await renderApp(dependencies);
  await pressControl('Resume');
  return { dependencies, runId, app };
}
