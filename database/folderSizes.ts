import { sql } from 'drizzle-orm';
import type { FolderRow } from '../domain/folderTree';
import type { Orm } from './database';

/** One pass in the order that files are stored in. As JSON, it crosses from SQLite as one value. */
export async function folderSizes(orm: Orm): Promise<FolderRow[]> {
  const [json] = await orm.get<[string]>(sql`
    SELECT json_group_array(json_array(path, volume, count, bytes))
    FROM (SELECT folder_id, count(*) AS count, sum(size_bytes) AS bytes FROM files GROUP BY folder_id)
    CROSS JOIN folders ON folders.id = folder_id`);
  return JSON.parse(json);
}
