import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import { fileRef, sha256Of } from '@/functions/media/files';
import { lookUpCodes } from '@/functions/samples/records';
import { wrongFileRef } from '@/functions/samples/report-files';
import { checkReport, type Evidence } from '@/lib/reports/patient-check/check-report';
import type { Question } from '@/lib/reports/patient-check/doubt';
import { identityOf } from '@/lib/reports/patient-check/identity';
import { possibleCodes, type PageReading } from '@/lib/reports/patient-check/read-pages';
import type { Sample } from '@/lib/samples/sample';

const MOST_CODE_LOOKUPS = 3000;

/** A report's pages, with the samples that hold their codes at this moment. */
export async function evidenceIn(pages: PageReading[]): Promise<Evidence> {
  const codes = possibleCodes(pages);
  return { pages, owners: codes.length > MOST_CODE_LOOKUPS ? null : await lookUpCodes(db, codes) };
}

/** The same for a file that is yet to be published. */
export async function evidenceInUpload(file: DocumentSnapshot, pages: PageReading[]) {
  const [evidence, mark] = await Promise.all([
    evidenceIn(pages),
    wrongFileRef(file.get('sha256')).get(),
  ]);
  return { ...evidence, wrongBeforeRestore: mark.exists };
}

/** What an agent must be asked about the file at `path`, or null if it is this sample's. */
export function questionAbout(path: string, evidence: Evidence, sample: Sample): Question | null {
  const doubt = checkReport(evidence, sample);
  const seen = JSON.stringify([path, identityOf(sample), doubt]);
  return doubt && { ...doubt, key: sha256Of(Buffer.from(seen)) };
}

/** Whether any version of the sample's report had the same bytes as this upload. */
async function wasPublished(path: string, sample: Sample): Promise<boolean> {
  if (sample.parts.length === 0) return false;
  const versions = await db.collection('reports').where('sampleId', '==', sample.id).get();
  const paths = [path, ...versions.docs.map(version => version.get('plainPath'))];
  const [upload, ...earlier] = await db.getAll(...paths.map(fileRef), { fieldMask: ['sha256'] });
  return earlier.some(file => file.get('sha256') === upload?.get('sha256'));
}

/** The same for an upload, which may also be the very file that it is meant to correct. */
export const questionAboutUpload = async (path: string, evidence: Evidence, sample: Sample) =>
  questionAbout(path, { ...evidence, publishedBefore: await wasPublished(path, sample) }, sample);
