import type { Device, MediaDetails } from '../../device/device';
import { createEngineStorage } from '../../device/engine';
import { kindOf } from '../../domain/fileKind';
import { SECOND_MS } from '../../domain/units';
import type { DiskStats, Volume } from '../../domain/volume';
import { standInDevice } from '../../test/standIn';
import { MemoryDisk } from '../../test/standIn/memoryDisk';
import type { HostAddress } from '../folderHost/address';
import type { PhoneKind } from './hardware';
import { lastingConditions } from './lastingConditions';

/** Whatever the browser can tell of a photo, video or sound. */
const measureMedia = (uri: string, mimeType: string) =>
  new Promise<MediaDetails>((resolve) => {
    const [image, video] = [new Image(), document.createElement('video')];
    const element = mimeType.startsWith('image/') ? image : video;
    for (const event of ['load', 'loadedmetadata', 'error']) {
      element.addEventListener(event, () =>
        resolve({
          width: image.naturalWidth || video.videoWidth || null,
          height: image.naturalHeight || video.videoHeight || null,
          durationMs: Number.isFinite(video.duration) ? video.duration * SECOND_MS : null,
        }),
      );
    }
    element.src = uri;
  });

/** The real engine on the folder that a host serves, with stand-ins for the rest of a phone. */
export async function hostedFolder({ port, token }: HostAddress): Promise<PhoneKind> {
  const urlOf = (route: string, query = {}) =>
    `http://127.0.0.1:${port}/${route}?${new URLSearchParams({ ...query, token })}`;
  const fileUrl = (path: string) => urlOf('file', { path });

  async function ask(route: string, request?: RequestInit) {
    const response = await fetch(urlOf(route), request).catch((cause: unknown) => {
      throw new Error('The folder’s host has stopped. Start it, and open the address it shows.', {
        cause,
      });
    });
    if (!response.ok) throw new Error(await response.text());
    return response.text();
  }
  const { id, volumes }: { id: string; volumes: [Volume] } = JSON.parse(await ask('folder'));

  return {
    id,
    name: volumes[0].root,
    assemble({ description, saved, openDatabase }) {
      const conditions = lastingConditions(saved, description);
      const empty = standInDevice({ disk: new MemoryDisk([]), conditions }, openDatabase);
      const { fillReserve, releaseReserve } = empty.device.storage;
      const device: Device = {
        ...empty.device,
        storage: {
          ...empty.device.storage,
          ...createEngineStorage((name, body) => ask(`engine/${name}`, { method: 'POST', body })),
          getVolumes: async () => volumes,
          getDiskStats: async (): Promise<DiskStats> => JSON.parse(await ask('disk')),
          // The app's own data is in the browser, and none of it belongs in the folder.
          fillReserve,
          releaseReserve,
        },
        viewer: {
          ...empty.device.viewer,
          previewUri: (path) => (kindOf(path) === 'photo' ? fileUrl(path) : ''),
          mediaDetails: (path, mimeType) => measureMedia(fileUrl(path), mimeType),
          openFile: async (path) => void window.open(fileUrl(path), '_blank', 'noopener'),
        },
      };
      return { device, conditions, happenings: empty.happenings, disk: null };
    },
  };
}
