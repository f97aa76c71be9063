import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { uriIn } from './uris';

const OWN_FOLDER = 'Vialine';
const LIBRARY_FOLDERS = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

const ownFolder = () => new Directory(Paths.cache, OWN_FOLDER);

function created(folder: Directory): Directory {
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** A place for a file that is not whole yet. */
export const draftFile = (): File => new File(created(ownFolder()), randomUUID());

/** Holds every copy of a file that was made for another app. */
export const copiesOf = (source: File): Directory =>
  new Directory(uriIn(ownFolder(), `copies/${source.name}`));

/** A place in a folder of its own, so that two copies of one name stay apart. */
export const placeForCopy = (source: File, name: string): File =>
  new File(uriIn(created(new Directory(copiesOf(source).uri, randomUUID())), name));

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function clearTemporary(): Promise<void> {
  for (const name of [OWN_FOLDER, ...LIBRARY_FOLDERS]) discard(new Directory(Paths.cache, name));
  // expo-image keeps its own copy of every photo that it has shown.
  await Image.clearDiskCache();
}
