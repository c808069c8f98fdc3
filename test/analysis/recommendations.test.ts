import { verdictOn } from '../../domain/rating';
import { MB } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';
import { AGREEING } from '../support/withApp';
import { cardsIn, launchAndAnalyse, picture, WHATSAPP } from './support';

const GIFS = `${WHATSAPP}/WhatsApp Animated Gifs`;
const HASH = '0f0f0f0f0f0f0f0f';

const ratingAt = async (phone, app, path) =>
  app.recommendations.ratingOf((await app.files.find([phone.at(path)]))[0]);

test.each([
  ['Download/game.APK', { daysOld: 60 }, 'downloads/safe'],
  ['Download/game.apk', { daysOld: 59.9 }, undefined],
  ['Download/game.apk', { daysOld: -5 }, undefined],
  ['Download/game.apk', { daysOld: 15_000 }, undefined],
  ['Download/game.apk', { daysOld: 70, size: 0 }, undefined],
  ['Download/.trashed-1700000000-game.apk', { daysOld: 70 }, undefined],
  ['Download/film.crdownload', { daysOld: 70 }, 'downloads/safe'],
  ['Download/film.mp4', { daysOld: 200, size: 900 * MB }, 'downloads/review'],
  ['Download/Telegram/clip.mp4', { daysOld: 70 }, 'downloads/review'],
  ['Download/lease.pdf', { daysOld: 70 }, 'downloads/caution'],
  [`${GIFS}/cat.mp4`, { daysOld: 70 }, 'oldMedia/safe'],
  [`${WHATSAPP}/.Statuses/day.jpg`, { daysOld: 70 }, 'oldMedia/safe'],
  [`${GIFS}/Sent/cat.mp4`, { daysOld: 70 }, 'oldMedia/review'],
  [`${WHATSAPP}/WhatsApp Video/Sent/only copy.mp4`, { daysOld: 90 }, 'oldMedia/review'],
  ['DCIM/shaken.jpg', { picture: picture(HASH, 59.9) }, 'blurry/review'],
  ['DCIM/steady.jpg', { picture: picture(HASH, 60) }, undefined],
  ['DCIM/trip.mp4', { daysOld: 90, size: 50 * MB }, 'largeUnused/review'],
  ['Movies/trip.mp4', { daysOld: 89, size: 50 * MB }, undefined],
  ['Movies/trip.mp4', { daysOld: 90, size: 50 * MB - 1 }, undefined],
  ['WhatsApp/Databases/msgstore.db.crypt15', { daysOld: 90, size: 50 * MB }, 'largeUnused/caution'],
])('%s with %j is on the card %s', async (path, file, card) => {
  const phone = memoryPhone();
  phone.write(path, file);
  const app = await launchAndAnalyse(phone);
  const safety = card?.split('/')[1];
  expect(await cardsIn(phone, app)).toEqual({ [path]: card });
  expect((await ratingAt(phone, app, path))?.safety).toBe(safety);
  expect(await app.recommendations.safeRequests()).toHaveLength(safety === 'safe' ? 1 : 0);
});

test.each([
  ['DCIM/a.jpg', 'Pictures/a.jpg', 'safe'],
  ['DCIM/a.jpg', 'DCIM/b.jpg', 'safe'],
  ['Maps/a.zip', 'Download/a.zip', 'safe'],
  [`${WHATSAPP}/a.mp4`, `${WHATSAPP}/Sent/a.mp4`, 'safe'],
  ['Pictures/a.jpg', 'DCIM/a.jpg', 'review'],
  ['Movies/Telegram/a.mp4', 'Movies/a.mp4', 'review'],
  ['Android/media/player/a.mp3', 'Music/a.mp3', 'review'],
  ['/storage/1A2B-3C4D/DCIM/a.jpg', 'DCIM/a.jpg', 'review'],
  ['Download/a.apk', 'Apps/a.apk', 'review'],
  ['Movies/a.mp4', 'Download/a.mp4.crdownload', 'safe'],
  ['Download/a.mp4.crdownload', 'Movies/a.mp4', 'review'],
  ['Editor/8f3a9c.0', 'Pictures/a.jpg', 'review'],
  ['Editor/image_cache/a.jpg', 'Pictures/a.jpg', 'review'],
  ['MIUI/Gallery/cloud/trashbin/a.jpg', 'Pictures/a.jpg', 'review'],
  ['$RECYCLE.BIN/S-1-5/a.jpg', 'Pictures/a.jpg', 'review'],
  ['Temp/a.jpg', 'Temp/b.jpg', 'safe'],
  [`${WHATSAPP}/a.mp4`, 'Documents/WhatsApp/a.mp4', 'review'],
  [`${WHATSAPP}/a.mp4`, 'Movies/WhatsApp/a.mp4', 'review'],
  ['Movies/WhatsApp/a.mp4', `${WHATSAPP}/a.mp4`, 'safe'],
  ['Books/a.pdf', 'Download/a.pdf', 'caution'],
])('with the original %s, the copy %s is rated %s', async (original, copy, safety) => {
  const phone = memoryPhone();
  phone.write(original, { content: 'same', daysOld: 200 });
  phone.write(copy, { content: 'same', daysOld: 100 });
  expect(await cardsIn(phone, await launchAndAnalyse(phone))).toEqual({
    [copy]: `duplicates/${safety}`,
  });
});

test('a download is Safe once it is known to be unopened for 60 days', () => {
  const download = {
    area: 'download',
    source: 'downloads',
    kind: 'video',
    ageDays: 60,
    flaw: null,
    original: null,
  };
  expect(
    [null, 59, 60].map((unopenedDays) => verdictOn({ ...download, unopenedDays }).safety),
  ).toEqual(['review', 'review', 'safe']);
});

test('reasons follow the template, and never claim that a file was not opened', async () => {
  const phone = memoryPhone();
  phone.write(`${WHATSAPP}/long.mp4`, { daysOld: 152 });
  phone.write('Pictures/Viber/b.jpg', { daysOld: 70 });
  phone.write('Documents/lease.pdf', { daysOld: -3 });
  const app = await phone.launchAndScan();
  expect(await ratingAt(phone, app, 'Documents/lease.pdf')).toEqual({
    safety: 'caution',
    reason: 'Document, date unknown, last opened unknown',
  });
  await app.analysis.run();
  expect((await ratingAt(phone, app, `${WHATSAPP}/long.mp4`)).reason).toBe(
    'WhatsApp video, modified 152 days ago, last opened unknown',
  );
  expect(await app.recommendations.cards()).toMatchObject([
    {
      reason:
        'WhatsApp and Viber videos and photos, modified at least 70 days ago, last opened unknown',
    },
  ]);
});

test('cards follow keeps, restores, the threshold and the date without a rescan', async () => {
  const phone = memoryPhone();
  const kept = phone.write('Download/kept.apk', { daysOld: 70 });
  const restored = phone.write('Download/restored.apk', { daysOld: 70 });
  phone.write('Movies/a.mp4', { daysOld: 80, size: 20 * MB });
  const app = await launchAndAnalyse(phone);
  await app.keeps.add({ path: kept.path, reason: 'file' });
  expect(await cardsIn(phone, app)).toEqual({ 'Download/restored.apk': 'downloads/safe' });

  await app.bin.deleteFiles([restored], AGREEING);
  await app.bin.restore(await app.bin.items());
  await app.keeps.remove({ path: kept.path, reason: 'file' });
  phone.passDays(10);
  expect(await cardsIn(phone, app)).toEqual({ 'Download/kept.apk': 'downloads/safe' });
  phone.preferences.largeThresholdMB = 20;
  expect(await cardsIn(phone, app)).toHaveProperty(['Movies/a.mp4'], 'largeUnused/review');
});

test('an original or a keeper stays off the cards after the others have gone', async () => {
  const phone = memoryPhone();
  phone.write('Download/a.apk', { content: 'app', daysOld: 90 });
  phone.write('Download/sharp.jpg', { daysOld: 90, picture: picture(HASH, 300) });
  phone.write('Other/a.apk', { content: 'app' });
  phone.write('Other/soft.jpg', { picture: picture(HASH, 100) });
  await launchAndAnalyse(phone);
  phone.remove('Other');
  expect(await cardsIn(phone, await launchAndAnalyse(phone))).toEqual({});
});

test('a dismissed card is left out of auto-clean, across scans, until it is brought back', async () => {
  const phone = memoryPhone();
  const installer = phone.write('Download/a.apk', { daysOld: 70 });
  await (await launchAndAnalyse(phone)).recommendations.dismiss('downloads/safe');
  const { recommendations } = await launchAndAnalyse(phone);
  expect(await recommendations.safeRequests()).toEqual([]);
  await recommendations.bringBackDismissed();
  expect(await recommendations.safeRequests()).toMatchObject([installer]);
});

test('Safe bytes are counted for each volume', async () => {
  const phone = memoryPhone();
  phone.write('Download/a.apk', { daysOld: 70, size: 2 ** 32 + 1 });
  phone.write('Download/b.zip', { daysOld: 70, size: 500 });
  phone.write(`${phone.card}/Download/c.apk`, { daysOld: 70, size: 30 });
  const { safeBytes } = (await launchAndAnalyse(phone)).recommendations;
  expect([await safeBytes(phone.internal), await safeBytes(phone.card)]).toEqual([2 ** 32 + 1, 30]);
});
