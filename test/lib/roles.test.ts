import { actorOf, reaches } from '@/functions/core/actor';
import { newCall, ringsFor } from '@/lib/calls/moves';
import { sideOf } from '@/lib/chat/sides';
import { canManage, isClient, isStaff } from '@/lib/roles';

const client = { id: 'c', role: 'client', clientAccountId: 'a1' };
const agent = { id: 's', role: 'agent', clientAccountId: null };

describe.each(['courier', 'constructor', undefined])('the unknown role %p', role => {
  test.each(['a1', null])('gets nothing, with the account %p', clientAccountId => {
    const user = { id: 'u', role, clientAccountId };
    expect([isStaff(user), isClient(user), canManage(user, client)]).toEqual([false, false, false]);
    expect(actorOf(user)).toEqual({ id: 'u', rights: [], accounts: [] });
    expect(() => sideOf(user)).toThrow('not allowed');
    for (const caller of [client, agent]) {
      expect(ringsFor({ ...newCall('1', 'a1', caller, 0), state: 'ringing' }, user)).toBe(false);
    }
  });
});

test('a client reaches its own account, and only staff the laboratory’s own records', () => {
  const reach = user => ['a1', 'a2', null].filter(id => reaches(actorOf(user), id));
  expect(reach(client)).toEqual(['a1']);
  expect(reach({ ...client, clientAccountId: null })).toEqual([]);
  expect(reach(agent)).toEqual(['a1', 'a2', null]);
});
