// Stands in for expo-file-system, on a real temporary folder. It keeps the library's own path
// joining, and refuses what the stricter of its two native halves refuses.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const library = jest.requireActual('expo-file-system');
const phone = join(tmpdir(), `vialine-phone-${process.pid}`);

class Entry {
  constructor(...parts) {
    this.uri = library.Paths.join(...parts);
    if (/[[\]|^ ]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }
  get path() {
    return fileURLToPath(this.uri).replace(/\/$/, '');
  }
  get name() {
    return basename(this.path);
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get exists() {
    return Boolean(this.stats?.isFile());
  }
  get size() {
    return this.stats.size;
  }
  get contentUri() {
    return this.uri.replace(pathToFileURL(phone).href, 'content://vialine');
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  copy(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
  move(target) {
    this.copy(target);
    this.delete();
    this.uri = target.uri;
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super(...parts);
    this.uri = this.uri.replace(/\/?$/, '/');
  }
  get exists() {
    return Boolean(this.stats?.isDirectory());
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map(name => new Entry(this.uri + encodeURIComponent(name)));
  }
}

export const Paths = {
  document: new Directory(pathToFileURL(join(phone, 'files')).href),
  cache: new Directory(pathToFileURL(join(phone, 'cache')).href),
};

/** Gives each test of the calling file an empty phone. */
export function startEachTestEmpty() {
  beforeEach(() => Object.values(Paths).forEach(folder => folder.create({ intermediates: true })));
  afterEach(() => fs.rmSync(phone, { recursive: true }));
}

/** Puts a file where a library would have left it, and gives its uri. */
export function put(path, content) {
  const file = join(phone, path);
  fs.mkdirSync(join(file, '..'), { recursive: true });
  fs.writeFileSync(file, content);
  return pathToFileURL(file).href;
}

export const textAt = uri => fs.readFileSync(fileURLToPath(uri), 'utf8');

export const everyFile = () =>
  fs
    .readdirSync(phone, { recursive: true })
    .filter(path => fs.statSync(join(phone, path)).isFile());
