const { Buffer: MockBuffer } = require('node:buffer');

const { phone: mockPhone } = require('../phone');

function resetDisk() {
  Object.assign(mockPhone, {
    /** Every file's bytes, by address. */
    files: new Map(),
    /** What the share sheet was given: `{uri, bytes, mimeType}`. */
    shared: [],
    /** The folder that the guest picks next, or null to cancel. */
    pickedFolder: null,
  });
}
resetDisk();
mockPhone.resetDisk = resetDisk;

jest.mock('expo-file-system', () => {
  const failure = (code) => Object.assign(new Error(code), { code });
  const cancelled = { ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' };

  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = decodeURIComponent(this.uri).split('/').pop();
    }
    get contents() {
      return [...mockPhone.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.contents.length > 0;
    }
    create() {}
    delete() {
      for (const uri of this.contents) mockPhone.files.delete(uri);
    }
  }

  class Directory extends Entry {
    static async pickDirectoryAsync() {
      if (!mockPhone.pickedFolder) throw failure(cancelled[require('react-native').Platform.OS]);
      return new Directory(mockPhone.pickedFolder);
    }
  }

  class File extends Entry {
    static async downloadFileAsync(url, file, { headers, idempotent }) {
      if (file.exists && !idempotent) throw failure('ERR_DESTINATION_ALREADY_EXISTS');
      const { data } = await require('axios').get(url, { headers, responseType: 'arraybuffer' });
      file.write(data);
      return file;
    }
    write(content, { encoding } = {}) {
      mockPhone.files.set(this.uri, MockBuffer.from(content, encoding));
    }
    async copy(to, { overwrite } = {}) {
      const copy = to instanceof Directory ? new File(to, this.name) : to;
      await mockPhone.faults.copy?.(copy.uri);
      if (copy.exists && !overwrite) throw failure('ERR_DESTINATION_ALREADY_EXISTS');
      copy.write(mockPhone.files.get(this.uri));
    }
    async move(to, options) {
      await this.copy(to, options);
      this.delete();
    }
  }

  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    mockPhone.shared.push({ uri, bytes: mockPhone.files.get(uri), mimeType });
  },
}));
