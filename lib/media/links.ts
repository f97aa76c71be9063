import { parseMediaPath } from './paths';

/** Not `Authorization`, whose tokens Google's front end tries to read as its own. */
export const TICKET_HEADER = 'X-Ticket';

/**
 * Every request's address is logged, so the ticket is the link's fragment, which no client sends.
 * The file's id is there for the logs, and so that no two files share an address.
 */
export const linkTo = (functionUrl: string, path: string, ticket: string, part?: number) =>
  `${functionUrl}?file=${parseMediaPath(path).fileId}${part === undefined ? '' : `&part=${part}`}#${ticket}`;

/** How to ask for a link: at an address that is safe to log, with its ticket in a header. */
export function requestFor(link: string): { url: string; headers: Record<string, string> } {
  const [url = '', ticket] = link.split('#');
  return { url, headers: ticket ? { [TICKET_HEADER]: ticket } : {} };
}
