import fc from 'fast-check';

import { accountFields } from '@/lib/people/contract';
import { keysToFind, sortNameOf, userKeys, userMatches } from '@/lib/people/name-keys';
import { roleAt } from '@/lib/people/profile';

test.each(['HILL CLINIC', 'Hill  Clinic', 'Hill-Clinic.', 'Híll\u00a0Cli\u200bnic'])(
  '%j is the same name as Hill Clinic',
  name => expect(sortNameOf(name)).toBe(sortNameOf('Hill Clinic'))
);

test('different names stay apart, in any script', () => {
  const names = ['Hill Clinic', 'Hill Clinic 2', 'राम लैब', 'रमा लैब', '***', '+++'];
  expect(new Set(names.map(sortNameOf)).size).toBe(names.length);
  expect(accountFields.shape.name.parse(' Hill \n Clinic ')).toBe('Hill Clinic');
});

test('a user is found by words of the name or the address', () => {
  const user = { displayName: 'Yusuf D’Souza', email: 'front.desk@lakeview.example' };
  const found = ['souza yu', 'DSOUZA', 'front.d', 'yusuf lakeview', user.email];
  expect([...found, 'yusuf khan'].filter(query => userMatches(user, query))).toEqual(found);
});

test('whoever matches a search has every key that it may ask for', () => {
  const words = most =>
    fc
      .array(fc.string({ unit: fc.constantFrom(...'aB’é'), minLength: 1, maxLength: 4 }), {
        minLength: 1,
        maxLength: most,
      })
      .map(parts => parts.join(' '));
  fc.assert(
    fc.property(words(3), words(2), (displayName, query) => {
      const user = { displayName, email: 'ab.ba@be.example' };
      fc.pre(userMatches(user, query));
      expect(userKeys(user).searchKeys).toEqual(expect.arrayContaining(keysToFind(query)));
    })
  );
});

test('an act shows the role that its actor had then', () => {
  const formerRoles = [
    { role: 'agent', untilAt: 10 },
    { role: 'admin', untilAt: 20 },
  ];
  const roles = [5, 15, 25].map(at => roleAt({ role: 'agent', formerRoles }, at));
  expect(roles).toEqual(['agent', 'admin', 'agent']);
});
