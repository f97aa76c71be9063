import { addSource } from '@/dev/lab/feed';
import { db } from '@/functions/core/firestore';
import { codeRef } from '@/functions/samples/records';
import { feedCalls } from '@/lib/feed/contract';
import { feedMessageSchema } from '@/lib/feed/message';
import { feedQuestionSchema } from '@/lib/feed/question';
import { sourceSchema } from '@/lib/feed/source';
import { readStored } from '@/lib/stored';

import { reportText, textPdf } from './pdfs';
import { request, storedSample } from './tracking';

export const MIRA = { name: 'Mira Rao', age: '34', sex: 'F' };

/** What a message in plain JSON must say for its sample to be registered. */
export const orderOf = (code, fields = {}) => ({
  code,
  client: 'Lakeview Collection Centre',
  patient: MIRA,
  tests: ['LIP', 'A1C'],
  ...fields,
});

/** A report that passes the wrong-patient check. A remark makes it another file. */
export const reportPdf = async (code, { name = MIRA.name, tests = undefined, remark = '' } = {}) =>
  Buffer.from(await textPdf(`${reportText(code, name, tests)}\n${remark}`));

export const encodedPdf = async (code, how?) => (await reportPdf(code, how)).toString('base64');

export async function sampleCoded(code) {
  const id = (await codeRef(code).get()).get('sampleId');
  return id ? storedSample(id) : null;
}

export const storyOf = async code => (await sampleCoded(code)).timeline.map(it => it.kind);
export const statesOf = async code => (await sampleCoded(code)).tests.map(it => it.state);

/** A new source, with what its lab system and its staff would do. */
export async function openSource(settings = {}, admin?) {
  const source = await addSource(settings, admin);
  const bytesOf = body =>
    body instanceof Uint8Array || typeof body === 'string'
      ? Buffer.from(body)
      : Buffer.from(JSON.stringify(body));
  const post = (path, body?, headers = {}) =>
    fetch(`${source.url}/${path}`, {
      method: body === undefined ? 'GET' : 'POST',
      headers: {
        Authorization: `Bearer ${source.key}`,
        'Content-Type': 'application/octet-stream',
        // The emulator closes an idle connection, which would lose the request that reuses it.
        Connection: 'close',
        ...headers,
      },
      body: body === undefined ? undefined : bytesOf(body),
    });
  async function ask(path, body?, headers?) {
    const response = await post(path, body, headers);
    if (!response.ok) throw new Error(`${response.status}: ${await response.text()}`);
    return response.json();
  }
  const own = collection => db.collection(collection).where('sourceId', '==', source.id);

  return {
    ...source,
    post,
    ask,
    send: async message => (await ask('message', message)).messages[0],
    drop: async (pdf, fileName = 'report.pdf', folder = 'report') =>
      (await ask(folder, pdf, { 'X-File-Name': encodeURIComponent(fileName) })).messages[0],
    async sendBatch(messages) {
      const items = messages.map(it => ({
        kind: it instanceof Uint8Array ? 'report' : 'message',
        base64: bytesOf(it).toString('base64'),
      }));
      return (await ask('batch', { items })).messages;
    },
    heartbeat: (fields = {}) =>
      ask('heartbeat', { queued: 0, oldestMs: null, refused: 0, ...fields }),
    stored: async () => readStored(sourceSchema, await db.doc(`feedSources/${source.id}`).get()),
    message: async ({ id }) =>
      readStored(feedMessageSchema, await db.doc(`feedMessages/${id}`).get()),
    async questions() {
      const { docs } = await own('feedQuestions')
        .where('open', '==', true)
        .orderBy('askedAt')
        .get();
      return docs.map(it => readStored(feedQuestionSchema, it));
    },
  };
}

export const answer = ({ call }, { id }, reply) =>
  call(feedCalls.answer, request({ questionId: id, reply }));
