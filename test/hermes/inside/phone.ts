// What a phone has and this older, bare Hermes lacks. Add only what the phone really has, or a
// check could pass here on code that fails there.

/* global HermesInternal, ZONES */

import { Buffer } from 'buffer';

import structuredClone from '@ungap/structured-clone';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import { URL, URLSearchParams } from 'expo/src/winter/url';

function add(owner, additions) {
  for (const [name, value] of Object.entries(additions)) {
    if (!(name in owner))
      Object.defineProperty(owner, name, { value, writable: true, configurable: true });
  }
}

// In Hermes 0.14.1, which React Native 0.83 ships: lib/VM/JSLib and lib/InternalBytecode.

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
for (const kind of [Array, String, Object.getPrototypeOf(Uint8Array)]) add(kind.prototype, { at });
add(Promise, {
  allSettled: promises =>
    Promise.all(
      Array.from(promises, promise =>
        Promise.resolve(promise).then(
          value => ({ status: 'fulfilled', value }),
          reason => ({ status: 'rejected', reason })
        )
      )
    ),
});
add(globalThis, {
  TextEncoder: class {
    encode(text = '') {
      const { buffer, byteOffset, length } = Buffer.from(text);
      return new Uint8Array(buffer, byteOffset, length);
    }
  },
});

// Hermes takes its time zones from the phone's system. These are Node's, in the one form asked for.
function DateTimeFormat(_locale, { timeZone = 'UTC' } = {}) {
  if (!ZONES[timeZone]) throw new RangeError('Incorrect timeZone information provided');
  return {
    resolvedOptions: () => ({ timeZone }),
    format(date) {
      const [, offset] = ZONES[timeZone].findLast(([from]) => from === null || from <= date);
      const clock = new Date(Math.abs(offset) * 60_000).toISOString().slice(11, 16);
      return `GMT${offset < 0 ? '-' : '+'}${clock}`;
    },
  };
}
add(globalThis, { Intl: { DateTimeFormat } });

// From React Native: Libraries/Core/setUpTimers.js, setUpPerformance.js and setUpXHR.js.

if (!globalThis.setInterval) {
  // The command line's own timer takes no notice of its delay.
  const [later, now] = [setTimeout, Date.now];
  const started = now();
  const waiting = new Map();
  let [lastId, polling] = [0, false];
  function poll() {
    const [next] = [...waiting].sort(([, a], [, b]) => a.due - b.due);
    polling = next !== undefined;
    if (!polling) return;
    later(poll);
    const [id, timer] = next;
    if (timer.due > now()) return;
    if (timer.repeats) timer.due += timer.delay;
    else waiting.delete(id);
    timer.run();
  }
  const start =
    repeats =>
    (callback, delay = 0, ...values) => {
      waiting.set(++lastId, { run: () => callback(...values), due: now() + delay, delay, repeats });
      if (!polling) later(poll);
      polling = true;
      return lastId;
    };
  const clear = id => void waiting.delete(id);
  Object.assign(globalThis, {
    setTimeout: start(false),
    setInterval: start(true),
    clearTimeout: clear,
    clearInterval: clear,
    queueMicrotask: HermesInternal.enqueueJob,
    performance: { now: () => now() - started },
    /** Not the phone's: these end a run's timers, and pass a value to the script that started it. */
    clearAllTimers: () => waiting.clear(),
    report: value => print(`report ${JSON.stringify(value)}`),
    nativeLoggingHook: text => print(text),
  });
}
function Blob() {
  throw new Error("React Native's Blob cannot be made from bytes.");
}
add(globalThis, { AbortController, AbortSignal, Blob });

// From Expo: src/winter/runtime.native.ts.

add(globalThis, { TextDecoder });
// Loading URL needs the decoder.
add(globalThis, { URL, URLSearchParams, structuredClone });
Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');
