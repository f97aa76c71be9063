/** A failure in the connector's own words, which hold no patient detail and no key. */
export class Problem extends Error {
  constructor(
    message: string,
    /** When to try again, if that is known. */
    readonly waitMs = 0
  ) {
    super(message);
  }
}

const CAUSES: Record<string, string> = {
  EACCES: 'access was denied',
  EADDRINUSE: 'another program uses the port',
  EADDRNOTAVAIL: "the address is not this computer's",
  EAI_AGAIN: 'the name could not be looked up',
  EBUSY: 'another program holds the file',
  ECONNREFUSED: 'nothing answers at the address',
  ECONNRESET: 'the connection was cut',
  EDQUOT: 'the disk is full',
  ENOENT: 'the file or folder is not there',
  ENOSPC: 'the disk is full',
  ENOTFOUND: 'the name could not be looked up',
  EPERM: 'access was denied',
};

export function codeOf(error: unknown): string | undefined {
  const { code, cause } = Object(error) as { code?: unknown; cause?: unknown };
  return typeof code === 'string' ? code : cause ? codeOf(cause) : undefined;
}

/** Never another's message: that can quote a file's name, which is often the patient's. */
export function causeOf(error: unknown): string {
  if (error instanceof Problem) return error.message;
  const code = codeOf(error) ?? String(Object(error).name);
  return CAUSES[code] ? `${CAUSES[code]} (${code})` : code;
}

/** For `.catch`: null if the file is not there. */
export function unlessMissing(error: unknown): null {
  if (codeOf(error) !== 'ENOENT') throw error;
  return null;
}

/** For `.catch`: says what could not be done, and why. */
export const failedTo =
  (what: string) =>
  (error: unknown): never => {
    throw error instanceof Problem ? error : new Problem(`Could not ${what}: ${causeOf(error)}.`);
  };
