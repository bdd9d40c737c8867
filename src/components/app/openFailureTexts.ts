import type { OpenFailureCause } from '@/db/classifyOpenFailure';

export const OPEN_FAILURE_TEXTS: Record<OpenFailureCause, { title: string; message: string }> = {
  newer_version: {
    title: 'Sorrel needs an update',
    message: 'Your data was saved by a newer version of Sorrel. Update the app to open it. Nothing has been deleted.',
  },
  corrupt_file: {
    title: 'Sorrel couldn’t read your data',
    message:
      'The file that holds it looks damaged. Nothing has been deleted. Restart your device and try again. As a last resort, reinstalling Sorrel erases the file, so you can restore a backup or start fresh.',
  },
  other: {
    title: 'Sorrel couldn’t open your data',
    message: 'Nothing has been deleted. Check that your device has free space, then try again.',
  },
};
