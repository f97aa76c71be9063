import { issueTicket, readTicket } from '@/functions/media/tickets';
import { MINUTE } from '@/lib/time';

const GRANT = { method: 'GET', path: 'a-file', size: 1, user: { id: 'priya' } };
const issued = (minutesAgo, grant = GRANT) => issueTicket(grant, Date.now() - minutesAgo * MINUTE);

beforeEach(() => void (process.env.MEDIA_SIGNING_KEY = 'a'.repeat(32)));

test('a ticket lasts 15 minutes', () => {
  expect(readTicket(issued(14.9), 'GET')).toMatchObject(GRANT);
  expect(() => readTicket(issued(15), 'GET')).toThrow('expired');
});

test('a ticket is good for its own method, file and key alone', () => {
  const ticket = issued(0);
  const [otherFile] = issued(0, { ...GRANT, path: 'another' }).split('.');
  expect(() => readTicket(ticket, 'PUT')).toThrow('expired');
  expect(() => readTicket(`${otherFile}.${ticket.split('.')[1]}`, 'GET')).toThrow('expired');
  expect(() => readTicket(undefined, 'GET')).toThrow('expired');
  process.env.MEDIA_SIGNING_KEY = 'b'.repeat(32);
  expect(() => readTicket(ticket, 'GET')).toThrow('expired');
});

test('a short key signs nothing', () => {
  process.env.MEDIA_SIGNING_KEY = 'secret';
  expect(() => issued(0)).toThrow('at least 32');
});
