import { use, useEffect, useState } from 'react';

import { classifyOpenFailure, type OpenFailureCause } from '@/db/classifyOpenFailure';
import { type AppRuntime, startAppRuntime } from '@/stores/appRuntime';
import { logFailure } from '@/utils/logFailure';

import { ServicesContext } from './useAppRuntime';

type StartupState =
  | { status: 'starting' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; cause: OpenFailureCause; retry(): void };

/** Starts the runtime on the services of the entry point, and stops it on unmount. */
export function useAppStartup(): StartupState {
  const services = use(ServicesContext);
  if (!services) throw new Error('useAppStartup requires a ServicesContext provider');

  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const startup = startAppRuntime(services).then(
      (runtime) => {
        setState({ status: 'ready', runtime });
        return runtime;
      },
      (error) => {
        logFailure('startAppRuntime', error);
        const retry = () => setAttemptCount(attemptCount + 1);
        setState({ status: 'failed', cause: classifyOpenFailure(error), retry });
        return null;
      },
    );
    return () => {
      startup.then((runtime) => runtime?.stop());
    };
  }, [services, attemptCount]);

  return state;
}
