import type { FeedMessage } from '@/lib/feed/message';
import type { Pdf } from '@/lib/feed/plan/facts';
import { readLabMessages } from '@/lib/feed/read-lab-messages';
import type { LabUpdate } from '@/lib/feed/update';

import { placeFor, readFile } from './files';
import { bodies } from './records';
import type { Run } from './run';

/** Far above what a laboratory sends in one message, and low enough to end within a request. */
const MOST = { samples: 500, tests: 2000, PDFs: 60 };

/** What a message says about one tube, with the place of each of its PDFs. */
export interface Part {
  update: LabUpdate;
  pdfs: Pdf[];
}

export interface Content {
  parts: Part[];
  /** Why it could not be read at all. */
  unreadable: string | null;
}

/** A message to work on. One that was stored earlier is read when its turn comes. */
export interface Job {
  message: FeedMessage;
  content?: Content;
}

const BARE_PDF: LabUpdate = {
  ...{ kind: 'PDF', controlId: null, sentAt: null, setAside: null, training: false },
  ...{ ids: [], idFields: [], clientFields: [], patientName: null, patient: {} },
  ...{ collectedAt: null, receivedAt: null, sample: null, reason: null },
  ...{ tests: [], critical: [], pdfs: [], pdfProblems: [] },
};

function excessIn(updates: LabUpdate[]): string | undefined {
  const found = {
    samples: updates,
    tests: updates.flatMap(it => it.tests),
    PDFs: updates.flatMap(it => it.pdfs),
  };
  const what = (['samples', 'tests', 'PDFs'] as const).find(it => found[it].length > MOST[it]);
  return what && `One message can hold up to ${MOST[what]} ${what}.`;
}

/** A reader names the type of a sound message that it sets aside, as in "HL7 ADT^A40". */
const isUnreadable = ({ setAside, kind }: LabUpdate) => setAside && !/^(HL7|FHIR) /.test(kind);

/** Why the whole of a message, or one update in its list, could not be read. */
export const whyUnread = ({ unreadable, parts }: Content) =>
  unreadable ?? parts.find(it => isUnreadable(it.update))?.update.setAside;

/** Another choice of fields can part a stored message differently. Its PDFs stay where they are. */
function asStored(pdf: Pdf, files: string[]): Pdf {
  const path = files.includes(pdf.path) ? pdf.path : files.find(it => it.includes(pdf.hash));
  return { ...pdf, path: path ?? pdf.path };
}

export async function readContent(
  { lab: { timeZone }, source: { codeField } }: Run,
  { id, item, files }: Pick<FeedMessage, 'id' | 'item' | 'files'>,
  bytes: Uint8Array
): Promise<Content> {
  const updates =
    item === 'message'
      ? await readLabMessages(bytes, { timeZone, codeField })
      : [{ ...BARE_PDF, pdfs: [bytes] }];
  const excess = excessIn(updates);
  if (excess) return { parts: [], unreadable: excess };
  const parts = updates.map((update, position) => ({
    update,
    pdfs: update.pdfs.map(pdf => asStored(placeFor(id, pdf, position), files)),
  }));
  return { parts, unreadable: (updates.every(isUnreadable) && updates[0]?.setAside) || null };
}

export async function contentOf(run: Run, { message, content }: Job): Promise<Content> {
  if (content) return content;
  const bytes = message.bodyPath
    ? await readFile(message.bodyPath)
    : (await run.reads.document(bodies.doc(message.id))).get('bytes');
  const { parts, unreadable } = await readContent(run, message, bytes);
  // Its PDFs are in the media store, so their bytes need not stay in memory.
  return { unreadable, parts: parts.map(it => ({ ...it, update: { ...it.update, pdfs: [] } })) };
}
