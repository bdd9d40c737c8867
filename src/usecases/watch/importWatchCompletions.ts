import type { InboxMessage } from '@/services/watch/WatchService';
import { acknowledgeCompletion } from '@/storage/watchLinkStorage';
import { newerMessageSchema, type WatchCompletion, watchCompletionSchema } from '@/types/watch';
import { logFailure, runIgnoringFailure } from '@/utils/logFailure';

import type { Dependencies } from '../Dependencies';
import { recordWatchCompletion } from './recordWatchCompletion';

/** Logs the sessions in the inbox. A message that cannot be stored stays for the next call, and blocks no other. */
export async function importWatchCompletions(dependencies: Dependencies): Promise<void> {
  for (const message of await dependencies.watchService.listInboxMessages()) {
    await runIgnoringFailure(`Importing watch message ${message.id}`, () => importMessage(dependencies, message));
  }
}

/** The message leaves the inbox last, so an interruption at any point repeats the import and loses nothing. */
async function importMessage(dependencies: Dependencies, message: InboxMessage): Promise<void> {
  const completion = parseCompletion(message);
  // The watch app can update before the phone app. Its message then waits for the version that can read it.
  if (completion === 'newer_version') return;
  if (completion !== 'malformed') await recordWatchCompletion(dependencies, completion);

  acknowledgeCompletion(dependencies.keyValueStore, message.id);
  await dependencies.watchService.removeInboxMessage(message.id);
}

function parseCompletion({ id, json }: InboxMessage): WatchCompletion | 'newer_version' | 'malformed' {
  try {
    const value: unknown = JSON.parse(json);
    return newerMessageSchema.safeParse(value).success ? 'newer_version' : watchCompletionSchema.parse(value);
  } catch (error) {
    logFailure(`Parsing watch message ${id}`, error);
    return 'malformed';
  }
}
