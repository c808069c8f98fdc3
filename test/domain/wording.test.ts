import { agoText, dayText, durationText } from '../../domain/dates';
import { DAY_MS, MB } from '../../domain/units';
import { shortPlace } from '../../domain/volume';
import { countText, sizeText } from '../../domain/wording';

const NOW = new Date(2027, 0, 7, 12).getTime();

test('sizes are decimal, and counts agree with their nouns', () => {
  expect([0, 50 * MB, 4600 * MB, 2 ** 32 + 1].map(sizeText)).toEqual([
    '0 B',
    '50 MB',
    '4.6 GB',
    '4.29 GB',
  ]);
  expect([1, 1200].map((count) => countText(count, 'item'))).toEqual(['1 item', '1,200 items']);
});

test.each([
  [NOW - 5000, 'just now'],
  [NOW - 3 * DAY_MS, '3 days ago'],
  [NOW - 28 * DAY_MS, '28 days ago'],
  [NOW - 350 * DAY_MS, '11 months ago'],
  [NOW - 700 * DAY_MS, '1 year ago'],
  [NOW - 800 * DAY_MS, '2 years ago'],
  [0, 'age unknown'],
  [NOW + DAY_MS, 'age unknown'],
])('an age is never overstated: %d is %s', (date, text) => {
  expect(agoText(date, NOW)).toBe(text);
});

test('days and durations', () => {
  expect([0, 1, 28].map((days) => dayText(NOW - days * DAY_MS, NOW))).toEqual([
    'Today',
    'Yesterday',
    '10 December',
  ]);
  expect([391_000, 3_730_000].map(durationText)).toEqual(['6:31', '1:02:10']);
});

test.each([
  ['/phone', 'Internal storage'],
  ['/phone/DCIM/Camera', 'DCIM/Camera'],
  ['/phone/Android/media/com.whatsapp/WhatsApp/Media', 'WhatsApp'],
  ['/phone2/Movies', 'SD card/Movies'],
])('%s reads as %s', (folder, text) => {
  const volumes = [
    { root: '/phone', label: 'Internal storage', removable: false },
    { root: '/phone2', label: 'SD card', removable: true },
  ];
  expect(shortPlace(folder, volumes)).toBe(text);
});
