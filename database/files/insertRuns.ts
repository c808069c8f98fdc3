import { sql } from 'drizzle-orm';
import type { FileRun } from '../../device/storage/listing';
import { CATEGORIES, categoryOf, needsCaution } from '../../domain/category';
import { FILE_KINDS, kindOf, type FileKind } from '../../domain/fileKind';
import { relativeTo } from '../../domain/paths';
import { classifyDirectory, type Place } from '../../domain/place';
import { searchKeyOf } from '../../domain/searchKey';
import { volumeOf, type Volume } from '../../domain/volume';
import type { Orm } from '../database';
import { eachOf, storedSearchKey } from '../sql';

export type NewRun = Omit<FileRun, 'digest'> & { digest: number | null };

/** Three columns in one number, because SQLite pays for each value that it picks out of JSON. */
const packTraits = (place: Place, kind: FileKind) =>
  (CATEGORIES.indexOf(categoryOf(place, kind)) << 8) |
  (FILE_KINDS.indexOf(kind) << 1) |
  Number(needsCaution(place, kind));

/** Writes the runs under the ids from `firstId` up, in three statements however many there are. */
export async function insertRuns(tx: Orm, runs: NewRun[], firstId: number, volumes: Volume[]) {
  const placed = runs.map((run) => {
    const volume = volumeOf(run.folder, volumes)?.root ?? '';
    const relative = relativeTo(run.folder, volume);
    return { run, volume, relative, place: classifyDirectory(relative) };
  });
  const folderRows = placed.map(({ run, volume, relative, place }) => [
    run.folder,
    volume,
    place.area,
    place.source,
    place.hidden,
    place.transient,
    place.disposable,
    searchKeyOf(relative),
  ]);
  const fileRows = placed.map(({ run, place }) =>
    run.names.map((name, at) => [
      name,
      run.sizes[at],
      run.modifiedAts[at],
      packTraits(place, kindOf(name)),
      storedSearchKey(name),
    ]),
  );

  await tx.run(sql`
    INSERT OR IGNORE INTO folders (path, volume, area, source, hidden, transient, disposable, search_key)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      value ->> 6, value ->> 7
    FROM ${eachOf(folderRows)}`);
  await tx.run(sql`
    INSERT INTO runs (id, folder_id, digest)
    SELECT ${firstId} + key, (SELECT id FROM folders WHERE path = run.value ->> 0), value ->> 1
    FROM ${eachOf(runs.map(({ folder, digest }) => [folder, digest]))} AS run`);
  await tx.run(sql`
    INSERT OR IGNORE INTO file_rows
    SELECT runs.folder_id, runs.id, file.value ->> 0, file.value ->> 1, file.value ->> 2,
      (file.value ->> 3) >> 8, (file.value ->> 3) >> 1 & 127, (file.value ->> 3) & 1, file.value ->> 4
    FROM ${eachOf(fileRows)} AS run
    CROSS JOIN runs ON runs.id = ${firstId} + run.key
    CROSS JOIN json_each(run.value) AS file`);
}
