import type { Unsubscribe } from '@/types/common';

type PressListener = (route: string) => void;

interface PressQueue {
  emit(route: string): void;
  subscribe(listener: PressListener): Unsubscribe;
}

/** Holds the latest pressed route until a listener exists. On a cold start the press precedes the router. */
export function createPressQueue(): PressQueue {
  const listeners = new Set<PressListener>();
  let queuedRoute: string | null = null;

  function emit(route: string): void {
    queuedRoute = listeners.size === 0 ? route : null;
    listeners.forEach((listener) => listener(route));
  }

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      if (queuedRoute !== null) emit(queuedRoute);
      return () => void listeners.delete(listener);
    },
  };
}
