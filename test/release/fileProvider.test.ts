import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENGINE_SOURCES } from '../../dev/host/buildEngine';
import { PROJECT_ROOT } from '../../dev/projectRoot';

test('the intent that opens a file grants read access only', () => {
  const sourcePath = join(PROJECT_ROOT, ENGINE_SOURCES, '../binding/ReadOnlyFileProvider.kt');
  const grantFlags = readFileSync(sourcePath, 'utf8').match(/FLAG_GRANT_\w+/g);
  expect(grantFlags).toEqual(['FLAG_GRANT_READ_URI_PERMISSION']);
});
