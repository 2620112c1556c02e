import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { phone } from './phone';

const { run } = phone;

/** A killed app's calls never return. */
const whileAlive =
  (work) =>
  (...values) =>
    new Promise((resolve) =>
      setImmediate(() => run.isAlive && resolve((async () => work(...values))())),
    );

export const sqlite = {
  deleteDatabaseAsync: async (name) => fs.rmSync(join(phone.folder, name)),
  async openDatabaseAsync(name) {
    const db = new host.Sqlite(join(phone.folder, name));
    run.databases.push(db);
    return {
      closeAsync: whileAlive(() => void db.close()),
      execAsync: whileAlive((script) => void db.exec(script)),
      prepareAsync: whileAlive((text) => {
        const statement = db.prepare(text);
        return {
          finalizeAsync: async () => undefined,
          executeAsync: whileAlive((values) => {
            const rows = statement.reader
              ? statement.all(...values)
              : (statement.run(...values), []);
            return { getAllAsync: async () => [...rows] };
          }),
        };
      }),
    };
  },
};

const settingPath = (key) => join(phone.folder, `setting-${encodeURIComponent(key)}`);

export const keyValueStore = {
  getItemSync: (key) =>
    fs.existsSync(settingPath(key)) ? fs.readFileSync(settingPath(key), 'utf8') : null,
  setItemSync: (key, value) => fs.writeFileSync(settingPath(key), value),
};

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace('file://', '')));
    this.uri = `file://${this.path}`;
    this.name = basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  create = () => fs.writeFileSync(this.path, '', { flag: 'wx' });
  delete = () => fs.rmSync(this.path, { recursive: true });
  open(mode) {
    const file = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(file, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => void fs.writeSync(file, bytes),
      close: () => fs.closeSync(file),
    };
  }
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  text = async () => fs.readFileSync(this.path, 'utf8');
  moveSync = (to) => fs.renameSync(this.path, to.path);
  write(content) {
    fs.writeFileSync(this.path, phone.isFull ? content.slice(0, 10) : content);
    if (phone.isFull) throw new Error('The volume is out of space.');
  }
}

export const fileSystem = {
  File: Entry,
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  Directory: class extends Entry {
    create = () => void fs.mkdirSync(this.path, { recursive: true });
  },
  Paths: { document: join(phone.folder, 'documents'), cache: join(phone.folder, 'cache') },
};

function keychainFor(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (phone.isLocked) throw new Error('User interaction is not allowed.');
  return phone.keychain;
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device',
  getItemAsync: whileAlive((key) => keychainFor(key).get(key)?.value ?? null),
  setItemAsync: whileAlive(
    (key, value, options) => void keychainFor(key).set(key, { value, ...options }),
  ),
  deleteItemAsync: whileAlive((key) => void keychainFor(key).delete(key)),
};
