import { sql, type SQL } from 'drizzle-orm';
import type { DeleteRequest } from '../../domain/bin/items';
import { asSurvivor } from '../../domain/duplicates';
import { describeFile, type FileEntry, type FileStamp } from '../../domain/file';
import type { Orm } from '../database';
import { inItsFolder } from '../files/entries';

/** `source` is the index, or a table of group members. Either way its rows are called `files`. */
export const withFindings = (source: SQL) => sql`
  ${source} AS files CROSS JOIN folders ON ${inItsFolder}
  LEFT JOIN duplicate_files AS twin ON twin.folder_id = files.folder_id AND twin.name = files.name
  LEFT JOIN duplicate_groups ON duplicate_groups.hash = twin.hash
  LEFT JOIN duplicate_files AS original ON original.position = nullif(first_position, twin.position)
  LEFT JOIN folders AS original_folder ON original_folder.id = original.folder_id
  LEFT JOIN grouped_photos AS photo ON photo.folder_id = files.folder_id AND photo.name = files.name
  LEFT JOIN photo_groups ON photo_groups.id = photo.group_id
  LEFT JOIN grouped_photos AS keeper ON keeper.position = nullif(keeper_position, photo.position)
  LEFT JOIN folders AS keeper_folder ON keeper_folder.id = keeper.folder_id`;

export const IS_ORIGINAL = sql`coalesce(twin.position = first_position, 0)`;

type Located = FileStamp & { volume: string };

const located = (file: string, folder: string) =>
  sql.raw(`iif(${file}.name IS NULL, NULL, json_object(
    'path', ${folder}.path || '/' || ${file}.name, 'volume', ${folder}.volume,
    'sizeBytes', ${file}.size_bytes, 'modifiedAt', ${file}.modified_at))`);

export interface Finding<Extra> {
  /** A copy names its original as its survivor, and any other similar photo its keeper. */
  file: FileEntry & DeleteRequest;
  survivor: FileEntry | null;
  extra: Extra;
}

/** `extra` is a list of columns, and `rest` the clauses from WHERE on. */
export async function selectFindings<Extra extends unknown[]>(
  orm: Orm,
  { source, extra = sql``, rest }: { source: SQL; extra?: SQL; rest: SQL },
): Promise<Finding<Extra>[]> {
  const rows = await orm.values<[string]>(sql`
    SELECT json_array(
      ${located('files', 'folders')}, ${located('original', 'original_folder')},
      ${located('keeper', 'keeper_folder')}, json_array(${extra})) AS finding
    FROM ${withFindings(source)} ${rest}`);
  return rows.map(([json]) => {
    const [found, original, keeper, extra]: [Located, Located | null, Located | null, Extra] =
      JSON.parse(json);
    const file: Finding<Extra>['file'] = describeFile(found, found.volume);
    const survivor = original ?? keeper;
    if (survivor) file.survivor = asSurvivor(survivor, survivor === original);
    return { file, survivor: survivor && describeFile(survivor, survivor.volume), extra };
  });
}
