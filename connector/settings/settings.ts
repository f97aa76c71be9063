import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { pickBy } from 'es-toolkit/object/pickBy';

import { failedTo, Problem, unlessMissing } from '../problem';

import { parseEnvFile } from './env-file';
import { clashesIn, hostOf, valuesSchema, type Values } from './schema';

export interface MllpSettings {
  host: string;
  port: number;
  tls: { cert: string; key: string } | null;
  /** Anyone who can reach the port, if empty. */
  senders: string[];
}

export interface FolderSettings {
  setting: string;
  kind: 'report' | 'preliminary-report';
  path: string;
  subfolders: boolean;
  /** In lower case, the folders that have a job of their own, and may lie inside this one. */
  except: string[];
}

export interface MllpAddress {
  host: string;
  port: number;
  tls?: { ca?: string };
}

export interface OrdersFolder {
  folder: string;
  format: 'hl7' | 'json';
}

export interface Settings {
  feed: { url: string; key: string };
  dataFolder: string;
  mllp: MllpSettings | null;
  folders: FolderSettings[];
  orders: MllpAddress | OrdersFolder | null;
}

type Locate = (path: string) => string;

const FOLDERS = [
  ['REPORTS_FOLDER', 'report'],
  ['PRELIMINARY_FOLDER', 'preliminary-report'],
] as const;

const wrong = (faults: string[]) =>
  new Problem(['The settings need mending:', ...faults.map(fault => `- ${fault}.`)].join('\n'));

function foldersOf(values: Values, locate: Locate): FolderSettings[] {
  const folders = FOLDERS.flatMap(([setting, kind]) =>
    values[setting] ? { setting, kind, path: locate(values[setting]) } : []
  );
  const except = folders.map(({ path }) => path.toLowerCase());
  if (new Set(except).size < folders.length) {
    throw wrong(['REPORTS_FOLDER and PRELIMINARY_FOLDER must be different folders']);
  }
  return folders.map(folder => ({ ...folder, subfolders: values.SUBFOLDERS ?? false, except }));
}

function mllpOf(values: Values, locate: Locate): Settings['mllp'] {
  const { MLLP_PORT: port, MLLP_TLS_CERT: cert, MLLP_TLS_KEY: key } = values;
  if (port === undefined) return null;
  const tls = cert && key ? { cert: locate(cert), key: locate(key) } : null;
  return {
    host: values.MLLP_ADDRESS ?? '127.0.0.1',
    port,
    tls,
    senders: values.MLLP_SENDERS ?? [],
  };
}

function ordersOf(values: Values, locate: Locate): Settings['orders'] {
  const { ORDERS_URL: url, ORDERS_TLS_CA: ca, ORDERS_FOLDER, ORDERS_FORMAT: format } = values;
  if (!url) return ORDERS_FOLDER && format ? { folder: locate(ORDERS_FOLDER), format } : null;
  const tls = url.protocol === 'mllps:' ? { ca: ca && locate(ca) } : undefined;
  return { host: hostOf(url), port: Number(url.port), tls };
}

/** Checks the settings without touching the disk or the network. Paths start from `home`. */
export function checkSettings(given: Record<string, string | undefined>, home: string): Settings {
  const { data: values, error } = valuesSchema.safeParse(pickBy(given, Boolean));
  if (error) throw wrong(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`));
  const clashes = clashesIn(values);
  if (given.NODE_TLS_REJECT_UNAUTHORIZED === '0') {
    clashes.push('NODE_TLS_REJECT_UNAUTHORIZED=0 lets anyone pose as the server. Remove it');
  }
  if (clashes.length > 0) throw wrong(clashes);

  const locate: Locate = path => resolve(home, path);
  return {
    feed: { url: values.FEED_URL.href.replace(/\/+$/, ''), key: values.FEED_KEY },
    dataFolder: locate(values.DATA_FOLDER),
    mllp: mllpOf(values, locate),
    folders: foldersOf(values, locate),
    orders: ordersOf(values, locate),
  };
}

/** The settings in a file. The environment gives those that the file leaves out. */
export async function readSettings(
  path: string,
  environment: Record<string, string | undefined>
): Promise<Settings> {
  const file = await readFile(path)
    .catch(unlessMissing)
    .catch(failedTo(`read ${path}`));
  if (!file && !environment.FEED_URL) {
    throw new Problem(`There is no ${path}. Copy connector/example.env there, and fill it in.`);
  }
  const written = file && parseEnvFile(file, Object.keys(valuesSchema.shape));
  return checkSettings({ ...environment, ...written }, dirname(path));
}
