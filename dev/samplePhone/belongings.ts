import { GB, MB } from '../../domain/units';
import { CARD } from '../preview/description';
import { copyOf, FORMATS, many, padded, type SampleFile, type Workshop } from './workshop';

/** Path, size in MB and age in days. */
const ODDMENTS: [string, number, number][] = [
  ['Download/offline-maps.zip', 2900, 245],
  ['Download/takeout-001.zip', 1480, 520],
  ['Download/Wedding photos (full size).zip', 960, 330],
  ['Download/racing-game-1.4.apk', 182, 410],
  ['Download/video-editor_5.2.1.xapk', 264, 190],
  ['Download/launcher-beta.apk', 38, 620],
  ['Download/keyboard-9.0.3.APK', 71, 95],
  ['Download/transit-2.8.apk', 44, 9],
  ['Download/documentary-1080p.mkv.crdownload', 640, 140],
  ['Download/course-materials.7z.part', 215, 78],
  ['Download/Boarding pass.pdf', 0.3, 48],
  ['Download/Menú del día.pdf', 1.8, 160],
  ['Documents/Résumé.docx', 0.2, 210],
  ['Documents/Tenancy agreement (signed).pdf', 14, 480],
  ['Documents/Budget.xlsx', 0.4, 6],
  ['Documents/Thesis_final_v3.pptx', 128, 700],
  ['Documents/Scans/Passport.pdf', 6.2, 900],
  ['Documents/Passwords.kdbx', 0.1, 15],
  ['Books/Field guide to birds.pdf', 236, 560],
  ['Books/Bread at home.epub', 42, 300],
  ['Books/日本語の文法.pdf', 88, 130],
  ['Backups/contacts.vcf', 1.1, 365],
  ['Backups/old-phone.tar', 1320, 1010],
  ['Android/media/app.sample.maps/regions/alps.map', 540, 200],
  ['Android/media/app.sample.maps/regions/iberia.map', 410, 200],
  [`${CARD}/Backups/laptop-documents.zip`, 2100, 1200],
];

const VIDEOS: [string, number, number][] = [
  ['Movies/concert.mov', 1800, 152],
  ['Movies/Été à Montréal.mp4', 820, 540],
  ['Movies/🎂 Birthday surprise.mp4', 465, 96],
  ['Movies/🐊.mp4', 74, 270],
  ['Movies/50% #1.mp4', 58, 33],
  ['Download/Yoga for beginners.mp4', 690, 380],
  [`${CARD}/Movies/Road trip, São Paulo.mkv`, 2700, 1300],
];

const ALBUMS = ['Morning run', 'Piano for studying', 'Café acústico', 'Night drive', 'Rain sounds'];

/** Downloads, documents, films, music and recordings. */
export function belongings(make: Workshop): SampleFile[] {
  const manual = { path: 'Download/Washing machine manual.pdf', size: 18.4 * MB, daysOld: 400 };
  const presets = { path: 'Download/photo-presets.zip', size: 146 * MB, daysOld: 220 };
  return [
    ...ODDMENTS.map(([path, size, daysOld]) => ({ path, size: size * MB, daysOld })),
    ...VIDEOS.map(([path, size, daysOld]) => ({
      path,
      daysOld,
      ...make.video(size * MB, FORMATS.fullHd),
    })),
    manual,
    copyOf(manual, 'Documents/Washing machine manual.pdf'),
    presets,
    copyOf(presets, 'Download/photo-presets (1).zip'),
    copyOf(presets, 'Download/photo-presets (2).zip'),
    ...many(30, (month) => {
      const { date, daysOld } = make.moment(4 + month * 31);
      const path = `Documents/Statements/Statement ${date.format('YYYY-MM')}.pdf`;
      return { path, daysOld, size: make.around(0.4 * MB) };
    }),
    ...many(36, () => ({
      path: `Download/invoice-${make.int(10_000, 99_999)}.pdf`,
      size: make.around(0.2 * MB),
      daysOld: make.int(2, 800),
    })),
    ...many(28, () => ({
      path: `Download/wallpaper-${make.hex(6)}.jpg`,
      size: make.around(3 * MB),
      daysOld: make.int(2, 800),
      picture: make.picture(3840, 2160),
    })),
    ...ALBUMS.flatMap((album, at) =>
      many(24, (track) => ({
        path: `${at < 3 ? '' : `${CARD}/`}Music/${album}/${padded(track + 1, 2)} ${album}.mp3`,
        daysOld: 300 + at * 170,
        ...make.sound(make.around(8.5 * MB, 0.25)),
      })),
    ),
    ...many(18, (episode) => ({
      path: `Podcasts/History hour/Episode ${140 - episode}.mp3`,
      daysOld: 3 + episode * 14,
      ...make.sound(make.around(54 * MB, 0.2), 16_000),
    })),
    { path: 'Recordings/lecture-12.wav', daysOld: 1120, ...make.sound(0.61 * GB, 176_400) },
    ...many(14, (memo) => ({
      path: `Recordings/Voice ${padded(memo + 1, 3)}.m4a`,
      daysOld: 700 - memo * 45,
      ...make.sound(make.around(5 * MB, 0.9), 16_000),
    })),
  ];
}
