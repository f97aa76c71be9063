import { fetchFile } from '@/dev/local/fetch-file';
import { createEmitter, createSignal } from '@/lib/signal';

/** AsyncStorage with Android's limit on a row, and a `capacity` in bytes that a test can lower. */
export function memoryStorage() {
  const storage = {
    entries: new Map<string, string>(),
    capacity: Infinity,
    getAllKeys: async () => [...storage.entries.keys()],
    multiGet: async keys => keys.map(key => [key, storage.entries.get(key) ?? null]),
    async multiSet(pairs) {
      // Through UTF-8, as on its way to native storage.
      const next = new Map([
        ...storage.entries,
        ...pairs.map(([key, text]) => [key, Buffer.from(text).toString()]),
      ]);
      const sizes = [...next.values()].map(text => Buffer.byteLength(text ?? ''));
      if (sizes.some(size => size > 2_000_000))
        throw new Error('Row too big to fit into CursorWindow');
      if (sizes.reduce((sum, size) => sum + size, 0) > storage.capacity)
        throw new Error('database or disk is full');
      storage.entries = next;
    },
    multiRemove: async keys => keys.forEach(key => storage.entries.delete(key)),
  };
  return storage;
}

export function memoryFiles() {
  const contents = new Map<string, Uint8Array>();
  const under = folder => [...contents.keys()].filter(path => `${path}/`.startsWith(`${folder}/`));
  const files = {
    contents,
    async read(uri) {
      const bytes = contents.get(uri.replace('file:///', ''));
      if (!bytes) throw new Error(`No file at ${uri}`);
      return bytes;
    },
    async write(path, bytes) {
      contents.set(path, new Uint8Array(bytes));
      return `file:///${path}`;
    },
    find: async path => (contents.has(path) ? `file:///${path}` : null),
    download: async (url, path, watch) =>
      files.write(path, await (await fetchFile(url, watch)).arrayBuffer()),
    list: async folder => [
      ...new Set(under(folder).map(path => path.slice(folder.length + 1).split('/')[0])),
    ],
    remove: async path => under(path).forEach(file => contents.delete(file)),
    clearTemporary: () => files.remove('temporary'),
  };
  return files;
}

export function memoryTray() {
  const taps = createEmitter();
  const tray = {
    /** Every notice in the order shown, updates to an earlier one included. */
    shown: [],
    allowed: true,
    permission: async () => (tray.allowed ? 'granted' : 'denied'),
    show: async notice => void tray.shown.push(notice),
    listed: async () => tray.shown,
    clear: async () => void tray.shown.splice(0),
    onTap: taps.subscribe,
    tap: taps.emit,
  };
  return tray;
}

const watcherOf = signal => listener => {
  listener(signal.get());
  return signal.subscribe(() => listener(signal.get()));
};

function manualNetwork() {
  const connected = createSignal(true);
  const onScreen = createSignal(true);
  const wakes = createEmitter();
  return {
    setConnected: connected.set,
    wake: wakes.emit,
    onWake: wakes.subscribe,
    setOnScreen: onScreen.set,
    watch: watcherOf(connected),
    watchScreen: watcherOf(onScreen),
  };
}

/** The parts of a phone that outlast a restart of the app. */
export const newHandset = () => ({
  storage: memoryStorage(),
  device: { files: memoryFiles() },
  tray: memoryTray(),
  network: manualNetwork(),
  // The emulator would start a process for each app that asks at the same moment.
  serverTime: async () => Date.now(),
  keepAwake: () => () => {},
});
