import { locationOf } from '../../../domain/bin/items';
import { stampAt } from './files';

/** Every file on the phone by its content, which the test keeps unique, and where the owner would find it. */
export async function whereabouts(phone, { bin }, offers = []) {
  const reachable = [...(await bin.items()), ...offers.flatMap(({ id }) => bin.offeredFiles(id))];
  const listed = new Map(reachable.map((file) => [locationOf(file), file.originalPath]));
  const volumes = [phone.internal, phone.card];
  const held = volumes.flatMap((volume) => phone.heldOnDisk(volume));
  expect([...listed.keys()].sort()).toEqual(held.sort());

  const atHome = volumes.flatMap(phone.filesUnder).filter((path) => !path.includes('/.unstow/'));
  const found = [...atHome, ...held].map((path) => [
    phone.read(path),
    {
      path: listed.get(path) ?? path,
      held: listed.has(path),
      modifiedAt: stampAt(path).modifiedAt,
    },
  ]);
  const byContent = Object.fromEntries(found);
  expect(Object.keys(byContent)).toHaveLength(found.length);
  return byContent;
}
