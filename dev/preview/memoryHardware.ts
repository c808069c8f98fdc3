import { standInDevice } from '../../test/standIn';
import type { MemoryDisk, MemoryFile } from '../../test/standIn/memoryDisk';
import { pictureUri } from '../pictures';
import { samplePhone } from '../samplePhone';
import { describedDisk } from './describedDisk';
import type { PhoneContents } from './description';
import type { Hardware, PhoneKind, PhoneParts } from './hardware';
import { lastingConditions } from './lastingConditions';
import type { SavedState } from './savedState';

/** Replays the changes of earlier runs, and saves new ones before the database can hear of them. */
function keepChanges(disk: MemoryDisk, saved: SavedState) {
  const changes = new Map(saved.read<[string, MemoryFile | null][]>('disk'));
  for (const [path, file] of changes) {
    if (file) disk.put(file);
    else disk.remove(path);
  }
  let saving: Promise<void> | null = null;
  disk.onChange = (path, file) => {
    changes.set(path.toLowerCase(), file);
    saving ??= Promise.resolve().then(() => {
      saving = null;
      saved.write('disk', [...changes]);
    });
  };
}

function assemble({ description, madeAt, saved, openDatabase }: PhoneParts): Hardware {
  const base: PhoneContents = description.files ? { files: {} } : samplePhone(madeAt);
  const contents = {
    ...base,
    ...description,
    internal: { ...base.internal, ...description.internal },
    conditions: { ...base.conditions, ...description.conditions },
  };
  const disk = describedDisk(contents, madeAt);
  keepChanges(disk, saved);
  const conditions = lastingConditions(saved, contents);
  const { device, happenings, fileAt } = standInDevice({ disk, conditions }, openDatabase);

  device.viewer.previewUri = (location) => {
    const file = fileAt(location);
    return file ? pictureUri(file) : '';
  };
  return { device, conditions, happenings, disk };
}

/** The in-memory stand-in, holding the sample phone or a described one. */
export const PHONE_IN_MEMORY: PhoneKind = { id: 'sample', name: 'Sample phone', assemble };
