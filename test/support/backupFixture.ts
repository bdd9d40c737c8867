import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup } from '@/engines/backup';

/** Two logs, a favorite, a reminder, a program paused on day 3 and a routine, exported on 2027-01-04. */
export const BACKUP_TEXT = readFileSync(path.join(__dirname, '../fixtures/backupVersion1.json'), 'utf8');
export const BACKUP = parseBackup(BACKUP_TEXT).backup;
