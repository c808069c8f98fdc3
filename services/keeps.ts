import { addKeeps, listOwnerKeeps, removeKeep, type OwnerKeep } from '../database/keeps';
import { isWithin } from '../domain/paths';
import type { ServiceContext } from './context';

/** The files and folders that the owner has told Unstow to leave alone. */
export function createKeepsService({ database, events }: ServiceContext) {
  const list = () => listOwnerKeeps(database.read);
  return {
    list,
    /** The Keep on the path itself or on a folder above it. */
    covering: async (path: string) =>
      (await list()).find((keep) => isWithin(path, keep.path)) ?? null,
    async add({ path, reason }: OwnerKeep) {
      await database.write((tx) => addKeeps(tx, [path], reason));
      events.emit('changed', 'keeps');
    },
    async remove(keep: OwnerKeep) {
      await database.write((tx) => removeKeep(tx, keep));
      events.emit('changed', 'keeps');
    },
  };
}
