import * as fc from 'fast-check';
import { describeFile } from '../../domain/file';

const fileAt = (path) =>
  describeFile({ path: `/volume/${path}`, sizeBytes: 1, modifiedAt: 0 }, '/volume');
const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp';

const CATEGORY_CASES = [
  ['DCIM/Camera/a.jpg', 'photo', false],
  ['DCIM/Camera/a.HEIC', 'photo', false],
  ['DCIM/Camera/a.dng', 'photo', false],
  ['Pictures/a.cr3', 'photo', false],
  ['Movies/a.mkv', 'video', false],
  ['Movies/a.3gp', 'video', false],
  ['Movies/50% #1.mp4', 'video', false],
  ['Movies/trailing space.mp4 ', 'video', false],
  ['Music/a.m4a', 'audio', false],
  ['Recordings/a.amr', 'audio', false],
  ['Books/a.epub', 'document', true],
  ['a.docx', 'document', true],
  ['a.xls', 'document', true],
  ['a.odt', 'document', true],
  ['notes.md', 'document', true],
  ['a.hwp', 'document', true],
  ['a.sqlitedb', 'other', true],
  ['Download/a.jpg', 'download', false],
  ['Download/sub/a.apk', 'download', false],
  ['Download/a.pdf', 'download', true],
  ['Download/passwords.kdbx', 'download', true],
  ['Downloaded/a.zip', 'other', false],
  ['Movies/Download/a.mp4', 'video', false],
  ['Android/data/app/a.jpg', 'appData', true],
  ['Android/obb/game/main.obb', 'appData', true],
  ['Android/media/app/a.bin', 'appData', true],
  [`${WHATSAPP}/Media/WhatsApp Voice Notes/a.opus`, 'audio', false],
  [`${WHATSAPP}/Media/WhatsApp Documents/a.pdf`, 'document', true],
  [`${WHATSAPP}/Databases/msgstore.db.crypt15`, 'appData', true],
  ['WhatsApp/Backups/Stickers/a.webp', 'photo', true],
  ['Signal/signal-2026.backup', 'other', true],
  ['.mp4', 'other', false],
  ['mp4', 'other', false],
  ['a.constructor', 'other', false],
];

test.each(CATEGORY_CASES)('%s is in %s, Caution: %s', (path, category, caution) => {
  expect(fileAt(path)).toMatchObject({ category, caution });
});

test.each([
  ['DCIM/Camera', 'camera', false],
  ['DCIM/Screenshots', null, false],
  ['Download', 'downloads', false],
  ['Download/Telegram', 'telegram', false],
  ['Movies/Viber', 'viber', false],
  ['Pictures/Messenger', 'messenger', false],
  ['Pictures/Signal', 'signal', false],
  ['Pictures/Holiday/Signal', null, false],
  ['Pictures/GIF', null, false],
  ['Documents/Signal/GIF', null, false],
  ['Pictures/WhatsApp/Holiday/GIFs', 'whatsapp', false],
  ['viber/media/.gif', 'viber', true],
  ['WhatsApp/Media/.Statuses', 'whatsapp', true],
  [`${WHATSAPP}/accounts/1002/Media/WhatsApp Animated Gifs`, 'whatsapp', true],
  [`${WHATSAPP}/Media/WhatsApp Animated Gifs/Sent`, 'whatsapp', false],
  [
    'Android/media/com.whatsapp.w4b/WhatsApp Business/Media/WhatsApp Business Video',
    'whatsappBusiness',
    false,
  ],
])('%s has the source %s, disposable: %s', (directory, source, disposable) => {
  expect(fileAt(`${directory}/a.mp4`).place).toMatchObject({ source, disposable });
});

test('letter case never changes what a file is', () => {
  const paths = fc.constantFrom(...CATEGORY_CASES.map(([path]) => path));
  fc.assert(
    fc.property(fc.mixedCase(paths), (path) => {
      const { place, kind, category, caution } = fileAt(path.toLowerCase());
      expect(fileAt(path)).toMatchObject({ place, kind, category, caution });
    }),
    { seed: 1 },
  );
});
