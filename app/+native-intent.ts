import { router } from 'expo-router';

/** The link of the widgets: a scheme and no path. */
const TODAY_URL_PATTERN = /^[\w.+-]+:\/*$/;

/**
 * Returns the link that the router should open, or null for none. The router's own handling of a link removes the open
 * screens without asking their leave guards, so a widget would discard an unsaved routine.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (initial || !TODAY_URL_PATTERN.test(path) || !router.canDismiss()) return path;
  router.dismissTo('/');
  return null;
}
