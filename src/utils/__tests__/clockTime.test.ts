import { getCalendars, getLocales } from 'expo-localization';

import { formatClockTime, listHourLabels } from '../clockTime';
import { clearLanguageTagCache } from '../format';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceLocale(languageTag, uses24hourClock) {
  clearLanguageTagCache();
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
}

test.each([
  ['en-US', false, '18:05', '6:05 PM'],
  ['en-US', false, '00:30', '12:30 AM'],
  ['en-US', true, '00:30', '00:30'],
  ['en-GB', false, '12:00', '12:00 pm'],
  ['de-DE', null, '18:05', '18:05'],
  ['fi-FI', true, '18:05', '18.05'],
])('%s with uses24hourClock %s shows %s as %s', (languageTag, uses24hourClock, time, expectedText) => {
  setDeviceLocale(languageTag, uses24hourClock);
  expect(formatClockTime(time).replace(/\s/, ' ')).toBe(expectedText);
});

test.each(['en-US', 'de-DE', 'ja-JP', 'ar-EG'])(
  'the 24 hours have distinct labels on a 12-hour clock in %s',
  (languageTag) => {
    setDeviceLocale(languageTag, false);
    expect(new Set(listHourLabels()).size).toBe(24);
  },
);
