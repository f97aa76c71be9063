import { normalizeCode } from '@/lib/codes';
import type { Ask } from '@/lib/feed/question';
import type { UpdatedTest } from '@/lib/feed/update';
import { criticalResult, type Critical } from '@/lib/samples/critical';
import type { Sample } from '@/lib/samples/sample';
import { statusLabel } from '@/lib/samples/sample-event';

/** A message can hold a field of any length, and a record cannot. */
export const clip = (text: string) => (text.length > 200 ? `${text.slice(0, 199)}…` : text);

export const whichTest = ({ code, name }: UpdatedTest): Ask => ({
  kind: 'test',
  key: `test ${normalizeCode(clip(code))}`,
  title: `Which test is “${clip(code)}”?`,
  detail: name && `Sent as “${clip(name)}”`,
  sent: { code: clip(code), name: name && clip(name) },
});

export const whichClient = (sent: string): Ask => ({
  kind: 'client',
  key: `client ${normalizeCode(clip(sent))}`,
  title: `Which client is “${clip(sent)}”?`,
  sent: { code: clip(sent), name: null },
});

export const WHICH_FIELD: Ask = {
  kind: 'fields',
  key: 'fields',
  title: 'Which field holds the code on the tube?',
  detail: 'An admin chooses it in the settings of this lab system.',
};

export const sampleKey = (about: string) => `sample ${about}`;

export const whichSample = (about: string, detail: string, candidates: string[] = []): Ask => ({
  kind: 'sample',
  key: sampleKey(about),
  title: `Which sample is ${about}?`,
  detail,
  candidates,
});

export const noSampleYet = (label: string, why: string): Ask => ({
  ...whichSample(label, `${why} This goes on by itself once the sample is there.`),
  title: `${label} is not registered`,
});

export const stuck = (title: string, detail: string, sample?: Sample): Ask => ({
  kind: 'stuck',
  key: `${title} ${detail}`,
  title,
  detail,
  sampleId: sample?.id ?? null,
});

export const takesNoResult = (sample: Sample): Ask =>
  stuck(
    `A result came for ${sample.code}`,
    `${sample.code} is “${statusLabel(sample)}”, so nothing was published.`,
    sample
  );

export const stillCritical = (sample: Sample, critical: Critical): Ask => ({
  kind: 'critical',
  key: `critical ${sample.id} ${critical.id}`,
  title: `Does the critical result of ${sample.code} still stand?`,
  detail: `The client was alerted to ${criticalResult(critical)}, and a correction no longer flags that. If it was wrong, retract it on the sample.`,
  sampleId: sample.id,
});

export const NOT_READ = 'A message could not be read';
