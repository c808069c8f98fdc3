import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../device';

export async function openExpoSqlite(
  where: 'disk' | 'memory',
  name = 'unstow.db',
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(where === 'disk' ? name : ':memory:');
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    exec: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
