import { createContext, use } from 'react';

import type { Services } from '@/services/Services';
import type { AppRuntime } from '@/stores/appRuntime';
import type { Dependencies } from '@/usecases/Dependencies';

export const ServicesContext = createContext<Services | null>(null);
export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  return runtime;
}

export function useDependencies(): Dependencies {
  return useAppRuntime().dependencies;
}
