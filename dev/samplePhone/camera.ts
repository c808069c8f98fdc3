import { nameOf } from '../../domain/paths';
import { DAY_MS, GB, MB, SECOND_MS } from '../../domain/units';
import { CARD } from '../preview/description';
import { copyOf, FORMATS, many, type SampleFile, type Workshop } from './workshop';

const CAMERA = 'DCIM/Camera';
const CARD_CAMERA = `${CARD}/DCIM/Camera`;
const STAMP = 'YYYYMMDD_HHmmss';

export function cameraFiles(make: Workshop): SampleFile[] {
  /** Shots of one subject, seconds apart. Their hashes differ in the last digit only. */
  function shots(count: number, folder: string, minDays: number, maxDays: number) {
    const { date, daysOld } = make.moment(minDays, maxDays);
    const subject = make.oneIn(4) ? make.picture(3000, 4000) : make.picture(4000, 3000);
    return Array.from({ length: count }, (_, shot) => ({
      path: `${folder}/IMG_${date.add(shot, 'second').format(STAMP)}.jpg`,
      size: make.around(4.6 * MB, 0.2),
      daysOld: daysOld - (shot * SECOND_MS) / DAY_MS,
      picture: {
        ...subject,
        hash: subject.hash.slice(0, -1) + shot,
        sharpness: make.int(140, 900),
      },
    }));
  }

  function clip(folder: string, size: number, minDays: number, maxDays: number) {
    const { date, daysOld } = make.moment(minDays, maxDays);
    const video = make.video(size, size > GB ? FORMATS.uhd : FORMATS.fullHd);
    return { path: `${folder}/VID_${date.format(STAMP)}.mp4`, daysOld, ...video };
  }

  const photos = many(1900, () => shots(1, CAMERA, 1, 1100));
  const clips = many(64, () => clip(CAMERA, make.around(170 * MB, 0.9), 2, 1000));
  const copiesIn = (folder: string, originals: SampleFile[]) =>
    originals.map((file) => copyOf(file, `${folder}/${nameOf(file.path)}`));

  return [
    ...photos,
    ...clips,
    clip(CAMERA, 3.2 * GB, 410, 410),
    ...many(26, () => shots(make.int(2, 5), CAMERA, 2, 700)),
    ...many(21, () =>
      shots(1, CAMERA, 2, 700).map((shot) => ({
        ...shot,
        picture: { ...shot.picture, sharpness: make.int(8, 50) },
      })),
    ),
    ...copiesIn('Pictures/Favourites', photos.slice(0, 48)),
    ...copiesIn('Download/Quick Share', [...photos.slice(40, 64), ...clips.slice(0, 2)]),
    ...copiesIn('Movies/To edit', clips.slice(1, 5)),

    ...many(420, () => shots(1, CARD_CAMERA, 800, 1800)),
    ...many(14, () => clip(CARD_CAMERA, make.around(420 * MB, 0.7), 800, 1800)),
    clip(CARD_CAMERA, 4.6 * GB, 905, 905),

    ...many(340, () => {
      const { date, daysOld } = make.moment(1, 800);
      const path = `Pictures/Screenshots/Screenshot_${date.format('YYYYMMDD-HHmmss')}.png`;
      return { path, daysOld, size: make.around(0.9 * MB), picture: make.picture(1080, 2400) };
    }),
    ...many(5, () => {
      const { date, daysOld } = make.moment(20, 500);
      const path = `Movies/Screen recordings/screen-${date.format('YYYYMMDD-HHmmss')}.mp4`;
      return { path, daysOld, ...make.video(make.around(210 * MB, 0.7), FORMATS.screen) };
    }),
    ...many(260, () => ({
      path: `DCIM/.thumbnails/${make.int(1e9, 2e9)}.jpg`,
      size: make.around(28_000),
      daysOld: make.int(1, 900),
      picture: make.picture(320, 240),
    })),
  ];
}
