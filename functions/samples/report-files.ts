import { db, readPaths } from '@/functions/core/firestore';
import { fileRef } from '@/functions/media/files';
import type { LastingAct } from '@/lib/lasting-act';
import { mediaPathSchema } from '@/lib/media/paths';

/** One PDF of the sample with this id. */
interface Version {
  id: string;
  version: number;
}

export const reportRef = ({ id, version }: Version) =>
  db.collection('reports').doc(`${id}_${version}`);

/** Holds an empty document if a PDF of this content was taken back before a restore. */
export const wrongFileRef = (sha256: string) => db.collection('wrongFiles').doc(sha256);

/** The plain file of each version, or undefined for one that its sample does not have. */
export async function plainPathsOf(versions: Version[]) {
  const reports = await readPaths(
    db,
    versions.map(it => reportRef(it).path)
  );
  return reports.map(it => mediaPathSchema.safeParse(it.get('plainPath')).data);
}

/** The content of each PDF that these acts took back. A restore can lose its version and its sample. */
export async function wrongFilesOf(acts: LastingAct[]): Promise<LastingAct[]> {
  const paths = await plainPathsOf(acts.filter(it => it.kind === 'report'));
  const files = await readPaths(
    db,
    paths.flatMap(path => (path ? fileRef(path).path : []))
  );
  return files.flatMap(it => (it.get('sha256') ? { kind: 'file', id: it.get('sha256') } : []));
}
