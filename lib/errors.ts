/** One vocabulary of failures for the server, the outbox and the screens. */
const WORDING = {
  offline: 'The laboratory is unreachable. Check your connection and try again.',
  signed_out: 'Sign in to continue.',
  locked: 'Account disabled; contact the laboratory',
  forbidden: 'Your account is not allowed to do this.',
  invalid: 'Check what you entered and try again.',
  not_found: 'This could not be found.',
  conflict: 'Someone else has just changed this. Look again before you retry.',
  too_large: 'This is too large to send.',
  /** The app and the laboratory's data are at different formats. The outbox waits this out. */
  wrong_format: 'The laboratory is moving to a new version of Vialine. Try again later.',
  /** The phone refused a permission; the screen offers a link to its settings. */
  denied: 'Vialine needs your permission for this. Allow it in Settings.',
  unexpected: 'Something went wrong. Try again.',
} as const;

export type ErrorKind = keyof typeof WORDING;

/** A failure whose message is fit to show. `field` names the input that it belongs beside. */
export class AppError extends Error {
  readonly kind: ErrorKind;
  readonly field: string | undefined;

  constructor(kind: ErrorKind, message: string = WORDING[kind], field?: string) {
    super(message);
    this.name = 'AppError';
    this.kind = kind;
    this.field = field;
  }

  /** Whether sending the same thing again could succeed. */
  get retryable(): boolean {
    return this.kind === 'offline' || this.kind === 'unexpected';
  }
}

const isErrorKind = (value: unknown): value is ErrorKind =>
  typeof value === 'string' && Object.keys(WORDING).includes(value);

const KIND_OF_FIREBASE_CODE: Record<string, ErrorKind> = {
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'resource-exhausted': 'offline',
  'permission-denied': 'forbidden',
  unauthenticated: 'signed_out',
  // The functions SDK reports a request that never arrived as "internal".
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/resource-exhausted': 'offline',
  'functions/unauthenticated': 'signed_out',
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  'auth/user-disabled': 'locked',
};

/** Anything thrown, as an error that can be shown. Unknown errors never leak their own text. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code, details } = (error ?? {}) as {
    code?: string;
    details?: { kind?: unknown; message?: string; field?: string | null };
  };
  const shown = isErrorKind(details?.kind)
    ? new AppError(details.kind, details.message, details.field ?? undefined)
    : new AppError(KIND_OF_FIREBASE_CODE[code ?? ''] ?? 'unexpected');
  shown.cause = error;
  return shown;
}
