import { uniqBy } from 'es-toolkit';
import type { DeleteRequest } from '../../domain/bin/items';
import { isConfined } from '../../domain/bin/record';
import type { Failure, Fault } from '../../domain/fault';
import { describeFile, type FileEntry } from '../../domain/file';
import { relativeTo } from '../../domain/paths';
import { volumeOf, type Volume } from '../../domain/volume';

export type Deletable = FileEntry & DeleteRequest;

/** Turns away what may never be deleted, before anything is asked or touched. */
export function screenRequests(requests: DeleteRequest[], volumes: Volume[]) {
  // Shared storage ignores letter case, so two spellings may be one file.
  const requested = new Set(requests.map(({ path }) => path.toLowerCase()));
  const deletable: Deletable[] = [];
  const refused: Failure[] = [];

  const faultOf = ({ path, volume, place, survivor }: Deletable): Fault | null => {
    if (!volume) return 'unavailable';
    if (!isConfined(relativeTo(path, volume))) return 'outside';
    if (place.area === 'appPrivate') return 'otherMount';
    return survivor && requested.has(survivor.path.toLowerCase()) ? 'survivorGone' : null;
  };

  for (const request of uniqBy(requests, ({ path }) => path)) {
    const file: Deletable = describeFile(request, volumeOf(request.path, volumes)?.root ?? '');
    file.survivor = request.survivor;
    const fault = faultOf(file);
    if (fault) refused.push({ path: file.path, fault });
    else deletable.push(file);
  }
  return { deletable, refused };
}
