/** What the phone's native side holds: network, clock, secure store and files. */

const device = {
  connected: true,
  watchers: new Set(),
  now: () => Date.now(),
  secrets: new Map(),
  files: new Map(),
};

const netInfo = {
  configure() {},
  refresh: async () => ({ isConnected: device.connected }),
  addEventListener(watcher) {
    device.watchers.add(watcher);
    watcher({ isConnected: device.connected });
    return () => device.watchers.delete(watcher);
  },
};

const secureStore = {
  getItemAsync: async (key) => device.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void device.secrets.set(key, value),
  deleteItemAsync: async (key) => void device.secrets.delete(key),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get name() {
    return this.uri.split("/").pop();
  }
}

class File extends Entry {
  get exists() {
    return device.files.has(this.uri);
  }
  create() {
    this.write("");
  }
  write(text) {
    device.files.set(this.uri, text);
  }
  async text() {
    return device.files.get(this.uri);
  }
  delete() {
    device.files.delete(this.uri);
  }
  async move(destination) {
    destination.write(device.files.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
}

class Directory extends Entry {
  create() {}
  list() {
    return [...device.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

const fileSystem = {
  File,
  Directory,
  Paths: { document: "file:///documents", cache: "file:///cache" },
};

module.exports = { device, netInfo, secureStore, fileSystem };
