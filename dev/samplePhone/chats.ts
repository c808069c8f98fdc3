import { nameOf } from '../../domain/paths';
import { GB, MB } from '../../domain/units';
import type { FileDescription } from '../preview/description';
import { copyOf, FORMATS, many, padded, type SampleFile, type Workshop } from './workshop';

const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp';
const TELEGRAM = 'Android/media/org.telegram.messenger/Telegram';

export function chatFiles(make: Workshop): SampleFile[] {
  /** `pattern` is the name, with `*` where the date and number go. */
  const received = (
    count: number,
    pattern: string,
    [minDays, maxDays]: [number, number],
    contents: () => FileDescription,
  ) =>
    many(count, (index) => {
      const { date, daysOld } = make.moment(minDays, maxDays);
      const stamp = pattern.startsWith(WHATSAPP)
        ? `${date.format('YYYYMMDD')}-WA${padded(count + index, 4)}`
        : date.format('YYYY-MM-DD-HHmmss');
      return { path: pattern.replace('*', stamp), daysOld, ...contents() };
    });
  const photo = () => ({ size: make.around(0.22 * MB), picture: make.picture(1600, 1200) });
  const video = (median: number, spread: number) => () =>
    make.video(make.around(median, spread), median > 30 * MB ? FORMATS.hd : FORMATS.chat);
  const media = `${WHATSAPP}/Media`;
  const clips = received(1000, `${media}/WhatsApp Video/VID-*.mp4`, [1, 900], video(8 * MB, 0.05));

  return [
    ...clips,
    ...received(9, `${media}/WhatsApp Video/VID-*.mp4`, [380, 880], video(190 * MB, 0.45)),
    ...received(4, `${media}/WhatsApp Video/VID-*.mp4`, [5, 200], video(110 * MB, 0.3)),
    ...received(46, `${media}/WhatsApp Video/Sent/VID-*.mp4`, [3, 700], video(14 * MB, 0.5)),
    ...clips
      .slice(0, 30)
      .map((clip) => copyOf(clip, `${media}/WhatsApp Video/Sent/${nameOf(clip.path)}`)),
    ...received(1100, `${media}/WhatsApp Images/IMG-*.jpg`, [1, 900], photo),
    ...received(160, `${media}/WhatsApp Images/Sent/IMG-*.jpg`, [1, 900], photo),
    ...received(180, `${media}/WhatsApp Animated Gifs/VID-*.mp4`, [10, 800], video(1.4 * MB, 0.5)),
    ...received(40, `${media}/.Statuses/VID-*.mp4`, [30, 300], video(4 * MB, 0.4)),
    ...received(220, `${media}/WhatsApp Voice Notes/PTT-*.opus`, [1, 600], () =>
      make.sound(make.around(90_000, 0.8), 2000),
    ),
    ...received(24, `${media}/WhatsApp Documents/DOC-*.pdf`, [5, 700], () => ({
      size: make.around(1.5 * MB, 1),
    })),
    { path: `${WHATSAPP}/Databases/msgstore.db.crypt15`, size: 1.2 * GB, daysOld: 0.2 },
    ...many(2, (index) => {
      const { date, daysOld } = make.moment(index + 1);
      const path = `${WHATSAPP}/Databases/msgstore-${date.format('YYYY-MM-DD')}.1.db.crypt15`;
      return { path, daysOld, size: (1140 - index * 3) * MB };
    }),
    { path: `${WHATSAPP}/Backups/stickers.db.crypt15`, size: 2.1 * MB, daysOld: 0.2 },

    ...received(7, `${TELEGRAM}/Telegram Video/video_*.mp4`, [90, 760], video(260 * MB, 0.6)),
    ...received(140, `${TELEGRAM}/Telegram Images/photo_*.jpg`, [1, 700], photo),
    ...received(45, 'Pictures/Signal/signal-*.jpg', [1, 500], photo),
    ...received(12, 'Movies/Messenger/received_*.mp4', [30, 800], video(22 * MB, 0.6)),
    ...received(1, 'Signal/Backups/signal-*.backup', [12, 12], () => ({ size: 860 * MB })),
  ];
}
