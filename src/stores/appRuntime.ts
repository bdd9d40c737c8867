import { AppState } from 'react-native';

import { type DatabaseQueue, openDatabaseQueue } from '@/db/DatabaseQueue';
import { findProfile } from '@/db/repositories/profileRepository';
import { configureAudioMode } from '@/services/audio/configureAudioMode';
import type { Services } from '@/services/Services';
import { readSettings } from '@/storage/settingsStorage';
import type { Unsubscribe } from '@/types/common';
import type { Profile } from '@/types/profile';
import { cleanUpAtLaunch } from '@/usecases/cleanUpAtLaunch';
import type { Dependencies } from '@/usecases/Dependencies';
import { type EntitlementMonitor, startEntitlementMonitor } from '@/usecases/entitlement/entitlementMonitor';
import { runBackgroundSyncs } from '@/usecases/runBackgroundSyncs';
import { createDebouncedTask } from '@/utils/createDebouncedTask';
import { clearLanguageTagCache } from '@/utils/format';
import { toLocalDate } from '@/utils/localDate';
import { logFailure } from '@/utils/logFailure';

import { createDataStore, type DataStore } from './dataStore';
import { createEntitlementStore, type EntitlementStore, setEntitlementStatus } from './entitlementStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createPaywallStore, type PaywallStore } from './paywallStore';

/** Lets the screens reload before the syncs use the database. */
const BACKGROUND_SYNC_DELAY_MS = 500;
const DATE_CHECK_INTERVAL_MS = 1000;

/** The state of one launch of the app. */
export interface AppRuntime {
  dependencies: Dependencies;
  dataStore: DataStore;
  entitlementStore: EntitlementStore;
  entitlementMonitor: EntitlementMonitor;
  noticeStore: NoticeStore;
  paywallStore: PaywallStore;
  /** Runs the background syncs without their usual delay. */
  startBackgroundSyncs(): void;
  /** Removes the subscriptions and closes the database. */
  stop(): Promise<void>;
}

/** Rejects, with the database closed and unchanged, if it cannot be opened, migrated or read. */
export async function startAppRuntime(services: Services): Promise<AppRuntime> {
  const databaseQueue = await openDatabaseQueue(services.openDatabase);
  try {
    return createAppRuntime(services, databaseQueue, await databaseQueue.read(findProfile));
  } catch (error) {
    await databaseQueue.close();
    throw error;
  }
}

function createAppRuntime(services: Services, databaseQueue: DatabaseQueue, profile: Profile | null): AppRuntime {
  const getToday = () => toLocalDate(services.clock.getNow());
  const dataStore = createDataStore({ today: getToday(), profile, settings: readSettings(services.keyValueStore) });
  const entitlementStore = createEntitlementStore(services);
  const entitlementMonitor = startEntitlementMonitor(services, (status) =>
    setEntitlementStatus(entitlementStore, status),
  );
  const dependencies = { ...services, databaseQueue, getEntitlement: entitlementStore.getState, refreshDerivedData };
  const backgroundSyncs = createDebouncedTask(async () => {
    dataStore.setState({ failedSyncNames: await runBackgroundSyncs(dependencies) });
  }, BACKGROUND_SYNC_DELAY_MS);

  function startBackgroundSyncs(): void {
    dataStore.setState({ failedSyncNames: [] });
    backgroundSyncs.schedule();
    backgroundSyncs.flush();
  }

  function refreshDerivedData(): void {
    const settings = keepIfEqual(dataStore.getState().settings, readSettings(services.keyValueStore));
    dataStore.setState({ today: getToday(), settings });
    databaseQueue
      .read(findProfile)
      .catch((error) => {
        logFailure('findProfile', error);
        return dataStore.getState().profile;
      })
      .then((storedProfile) =>
        dataStore.setState((state) => ({
          profile: keepIfEqual(state.profile, storedProfile),
          version: state.version + 1,
        })),
      );
    backgroundSyncs.schedule();
  }

  const dateCheckTimer = setInterval(() => {
    if (getToday() !== dataStore.getState().today) refreshDerivedData();
  }, DATE_CHECK_INTERVAL_MS);

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      clearLanguageTagCache();
      refreshDerivedData();
      entitlementMonitor.checkStore();
    } else {
      // Timers stop in the background, which would hold back a sync until the next launch.
      backgroundSyncs.flush();
    }
  });

  const subscriptions: Unsubscribe[] = [
    entitlementStore.subscribe(refreshDerivedData),
    // A message can arrive in the background, where the delay would not elapse.
    services.watchService.subscribeToInbox(startBackgroundSyncs),
    entitlementMonitor.stop,
    () => clearInterval(dateCheckTimer),
    () => appStateSubscription.remove(),
    backgroundSyncs.cancel,
  ];

  clearLanguageTagCache();
  configureAudioMode();
  cleanUpAtLaunch(dependencies).catch((error) => logFailure('cleanUpAtLaunch', error));
  backgroundSyncs.schedule();

  return {
    dependencies,
    dataStore,
    entitlementStore,
    entitlementMonitor,
    noticeStore: createNoticeStore(),
    paywallStore: createPaywallStore(),
    startBackgroundSyncs,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return databaseQueue.close();
    },
  };
}

/** Keeps the identity of an unchanged record, so that the components that read it do not render again. */
function keepIfEqual<Value>(currentValue: Value, newValue: Value): Value {
  return JSON.stringify(currentValue) === JSON.stringify(newValue) ? currentValue : newValue;
}
