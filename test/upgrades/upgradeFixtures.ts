import path from 'node:path';

import { getStoredProfile } from '@/db/repositories/profileRepository';
import { readLevelOfferDismissedAt } from '@/storage/coachStorage';
import { hasOfferedReminder, hasRequestedPermission } from '@/storage/reminderStorage';
import { readSettings } from '@/storage/settingsStorage';
import { ensureWatchLinkState } from '@/storage/watchLinkStorage';
import { readCachedEntitlement } from '@/usecases/entitlement/readCachedEntitlement';

import { loadAllScreens } from '../support/loadAllScreens';

/** Holds one directory for each app version. */
export const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures/upgrades');

export function getFixturePaths(appVersion) {
  const directory = path.join(FIXTURES_DIRECTORY, appVersion);
  return {
    directory,
    database: path.join(directory, 'sorrel.db'),
    keyValues: path.join(directory, 'mmkv.json'),
    backup: path.join(directory, 'backup.json'),
    expected: path.join(directory, 'expected.json'),
  };
}

/**
 * Returns what must survive an update, as the use cases report it. `backedUp` must also survive a restore.
 * It omits daily plans and the current suggestion, which a later version may generate differently.
 */
export async function loadUserFacts(dependencies) {
  const { keyValueStore, databaseQueue } = dependencies;
  const screens = await loadAllScreens(dependencies);
  return {
    backedUp: {
      profile: await databaseQueue.read(getStoredProfile),
      settings: readSettings(keyValueStore),
      totals: screens.progress.totals,
      milestones: screens.progress.milestones.filter(({ earned }) => earned).map(({ kind }) => kind),
      history: screens.history.map(({ log, run }) => ({ ...log, source: run.source, stepCount: run.steps.length })),
      unfinishedRun: screens.today.unfinishedRun,
      programs: screens.programs
        .filter(({ state }) => state !== 'not_started')
        .map(({ program, state, completedDayCount }) => ({ id: program.id, state, completedDayCount })),
      routines: screens.routines,
      favoriteIds: screens.favoriteIds,
      savedSessions: screens.savedSessions.map(({ plan }) => ({ title: plan.title, stepCount: plan.steps.length })),
      reminders: Object.values(screens.reminderSettings.reminders).map(({ notificationIds, ...reminder }) => reminder),
    },
    deviceOnly: {
      weightEntries: screens.weightEntries,
      entitlement: readCachedEntitlement(dependencies),
      coachFilters: screens.coach.filters,
      levelOfferDismissedAt: readLevelOfferDismissedAt(keyValueStore),
      hasOfferedReminder: hasOfferedReminder(keyValueStore),
      hasRequestedPermission: hasRequestedPermission(keyValueStore),
      watchLink: ensureWatchLinkState(keyValueStore),
    },
  };
}
