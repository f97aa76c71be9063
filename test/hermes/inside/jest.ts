// Jest's runner needs Node. Its matchers, tables, mocks and fake timers do not, and are used as they are.

import { ModernFakeTimers } from '@jest/fake-timers';
import { expect } from 'expect';
import { bind } from 'jest-each';
import { ModuleMocker } from 'jest-mock';

const HOOKS = ['beforeAll', 'beforeEach', 'afterEach', 'afterAll'];
const TIMER_CONTROLS =
  `useFakeTimers useRealTimers advanceTimersByTime advanceTimersByTimeAsync runAllTimersAsync
  runOnlyPendingTimersAsync setSystemTime clearAllTimers getTimerCount`.split(/\s+/);
const MOCK_CONTROLS = 'fn spyOn replaceProperty clearAllMocks resetAllMocks restoreAllMocks'.split(
  ' '
);

const newGroup = name => ({ name, members: [], ...Object.fromEntries(HOOKS.map(it => [it, []])) });
const bound = (owner, names) => Object.fromEntries(names.map(it => [it, owner[it].bind(owner)]));

/** Its message, and the top of its stack, whose lines are those of the bundle. */
const describeError = error =>
  [String(error).slice(0, 2000), ...(error.stack?.match(/^ +at .*/gm) ?? []).slice(0, 4)].join(
    '\n'
  );

/** Gives `load` Jest's globals, and runs the tests that it declares. */
export async function runTests(load) {
  const root = newGroup('');
  let current = root;
  function describe(name, declare) {
    const [outer, group] = [current, newGroup(name)];
    outer.members.push(group);
    current = group;
    declare();
    current = outer;
  }
  const test = (name, body) => current.members.push({ name, body });
  describe.each = bind(describe, false);
  test.each = bind(test, false);
  const jest = {
    ...bound(new ModuleMocker(globalThis), MOCK_CONTROLS),
    ...bound(
      new ModernFakeTimers({ global: globalThis, config: { fakeTimers: {} } }),
      TIMER_CONTROLS
    ),
  };
  Object.assign(globalThis, { describe, test, it: test, expect, jest });
  for (const hook of HOOKS) globalThis[hook] = body => current[hook].push(body);

  const result = { passed: 0, failures: [] };
  async function attempt(name, steps) {
    try {
      for (const step of steps) await step();
      return true;
    } catch (error) {
      const why = [error, error?.cause].filter(Boolean).map(describeError);
      result.failures.push([name, ...why].join('\n'));
      return false;
    }
  }
  async function runGroup(groups) {
    const group = groups.at(-1);
    const nameOf = (...more) => [...groups.slice(1), ...more].map(it => it.name).join(' › ');
    if (!(await attempt(nameOf(), group.beforeAll))) return;
    for (const member of group.members) {
      if (member.members) await runGroup([...groups, member]);
      else {
        const steps = [...groups.flatMap(it => it.beforeEach), member.body];
        if (await attempt(nameOf(member), steps)) result.passed += 1;
        await attempt(nameOf(member), groups.flatMap(it => it.afterEach).reverse());
      }
    }
    await attempt(nameOf(), group.afterAll);
  }

  if (await attempt('Loading the file', [load])) await runGroup([root]);
  jest.restoreAllMocks();
  jest.useRealTimers();
  return result;
}
