import fc from 'fast-check';

import { excerpt, keysFor, messageKeys, messagesMatching } from '@/lib/chat/search';

const finds = (query, message) =>
  messagesMatching(query, '').matches(message) &&
  keysFor(query).every(key => messageKeys(message).includes(key));

test.each([
  ['fast', { body: 'She was FASTING.' }],
  ['rao mira', { body: 'For Mira Rao' }],
  ['rene', { body: 'Renée' }],
  ['dsouza', { body: 'Mr D’Souza' }],
  ['souza', { body: 'Mr D’Souza' }],
  ['रिपोर्ट', { body: 'रिपोर्ट कब तक मिलेगी?' }],
  ['LV240183', { sampleCode: 'LV-240183' }],
  ['lv-240183', { body: 'Is LV240183 ready?' }],
  ['9876543210', { body: 'Ring 98765 43210.' }],
  ['98765 43210', { body: 'Ring 98765 43210.' }],
  ['camp xlsx', { attachment: { name: 'sunday_camp.xlsx' } }],
  ['immunohistochemistry', { body: 'Add immunohistochemistry' }],
])('“%s” finds %j', (query, message) => expect(finds(query, message)).toBe(true));

test.each([
  ['mira ali', { body: 'For Mira Rao' }],
  ['b12', { body: 'Be there at 12' }],
  ['immunohistology', { body: 'Add immunohistochemistry' }],
])('“%s” does not find %j', (query, message) => expect(finds(query, message)).toBe(false));

test('whichever key the server is asked for, it reaches every match', () => {
  const letter = fc.constantFrom(...'ab1209É-’_. \nकि्१İΣﬁ½한🧪');
  const text = fc.array(letter, { maxLength: 40 }).map(letters => letters.join(''));
  fc.assert(
    fc.property(text, fc.nat(40), fc.nat(40), (body, from, length) => {
      const query = [...body].slice(from % 3 ? 0 : from, from + length).join('');
      const matches = messagesMatching(query, '').matches({ body });
      expect(finds(query, { body })).toBe(matches);
      expect(finds(body, { body })).toBe(true);
    })
  );
});

test('a long message is shown from just before its match', () => {
  const { text, ranges } = excerpt(`${'word '.repeat(50)}\nMira’s form`, 'mira');
  expect(text).toBe(`… ${'word '.repeat(6)}Mira’s form`);
  expect(ranges.map(range => text.slice(...range))).toEqual(['Mira’s']);
});
