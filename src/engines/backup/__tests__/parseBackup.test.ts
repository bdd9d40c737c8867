import fc from 'fast-check';

import { BACKUP_VERSION, parseBackup, serializeBackup } from '..';
import { createSampleBackup } from '../../../../dev/sample/sampleBackup';
import { BACKUP, BACKUP_TEXT } from '../../../../test/support/backupFixture';

function parseEditedBackup(editDocument) {
  const document = JSON.parse(BACKUP_TEXT);
  editDocument(document);
  return parseBackup(JSON.stringify(document));
}

function reverseKeys(_, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('reads a version 1 file', () => {
  expect(BACKUP.routines[0].name).toBe('Mum\'s "Core", 🌿');
  expect(BACKUP.runs[0].steps[2]).toEqual({
    movementId: 'bird-dog',
    sec: 40,
    side: 'left',
    phase: 'main',
    playedSec: 0,
  });
});

test('writes the version 1 format', () => {
  expect(JSON.parse(serializeBackup(BACKUP))).toEqual(JSON.parse(BACKUP_TEXT));
});

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', BACKUP_TEXT.replaceAll('\n', '\r')],
  ['tab indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
  ['another key order', JSON.stringify(JSON.parse(BACKUP_TEXT), reverseKeys)],
  ['escaped non-ASCII text', BACKUP_TEXT.replace('🌿', '\\ud83c\\udf3f')],
  ['an integer written as a decimal', BACKUP_TEXT.replace('"version": 1', '"version": 1.0')],
])('a file saved again with %s reads as the original', (_, fileText) => {
  expect(fileText).not.toBe(BACKUP_TEXT);
  expect(parseBackup(fileText)).toEqual({ ok: true, backup: BACKUP });
});

test('ignores an entitlement or weight entries that were added to the file', () => {
  const result = parseEditedBackup((document) => {
    document.entitlementCache = { premiumActive: true };
    document.weightEntries = [{ id: 'entry', date: '2027-01-01', valueKg: 60 }];
  });
  expect(result).toEqual({ ok: true, backup: BACKUP });
});

test('a file truncated at any position is incomplete', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: BACKUP_TEXT.trim().length - 1 }), (length) => {
      expect(parseBackup(BACKUP_TEXT.slice(0, length)).failure).toEqual({ reason: 'incomplete' });
    }),
  );
});

test.each([
  ['an empty file', ' \n', 'empty'],
  ['a CSV file', 'date,minutes\n2027-01-01,20', 'unreadable'],
  ['a rich text file', `{\\rtf1\\ansi ${BACKUP_TEXT}}`, 'unreadable'],
  ['a UTF-16 file', Buffer.from(BACKUP_TEXT, 'utf16le').toString(), 'unreadable'],
  ['the backup of another app', '{"format":"habits","version":9}', 'not_backup'],
  ['a JSON array', '[]', 'not_backup'],
  ['JSON null', 'null', 'not_backup'],
])('refuses %s', (_, fileText, reason) => {
  expect(parseBackup(fileText).failure).toEqual({ reason });
});

test('reports a newer version before validating its content', () => {
  const fileText = JSON.stringify({ format: 'sorrel-backup', version: BACKUP_VERSION + 1 });
  expect(parseBackup(fileText).failure).toEqual({ reason: 'newer_version' });
});

test.each([
  ['a missing section', (document) => delete document.favorites, 'favorites', null],
  ['a date that does not exist', (document) => (document.logs[1].date = '2027-02-30'), 'logs', 1],
  ['a step that is too long', (document) => (document.runs[1].steps[0][1] = 301), 'runs', 1],
  ['a step index past the end', (document) => (document.runs[0].stepIndex = 4), 'runs', 0],
  ['a log without its run', (document) => document.runs.pop(), 'logs', 1],
  ['two logs of one run', (document) => (document.logs[1].runId = 'run-1'), 'logs', 1],
  ['a profile without preferred days', (document) => (document.profile.preferredDays = []), 'profile', null],
])('locates %s', (_, editDocument, section, index) => {
  expect(parseEditedBackup(editDocument).failure).toEqual({ reason: 'invalid_record', section, index });
});

test.each(Object.keys(BACKUP).filter((key) => Array.isArray(BACKUP[key])))('locates a duplicate in %s', (section) => {
  const result = parseEditedBackup((document) => document[section].push(document[section][0]));
  expect(result.failure).toEqual({ reason: 'invalid_record', section, index: BACKUP[section].length });
});

test('a realistic session is small enough for 18,250 to take under half of the size limit', () => {
  const backup = createSampleBackup({ today: '2027-01-04', dayCount: 100, preferredDays: [0, 1, 2, 3, 4, 5, 6] });
  const bytesPerLog = Buffer.byteLength(serializeBackup(backup)) / backup.logs.length;
  expect(bytesPerLog * 18_250).toBeLessThan(50_000_000);
});
