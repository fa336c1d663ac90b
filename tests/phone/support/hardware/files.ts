import { http } from '@/services/api';

/** The phone's files, by address. */
const mockFiles = new Map<string, Buffer>();
const mockFolders = new Set<string>();
export const files = mockFiles;
beforeEach(() => [mockFiles, mockFolders].forEach((all) => all.clear()));

jest.mock('expo-file-system', () => {
  const { PathUtilities } = jest.requireActual('../../../../node_modules/expo-file-system/src/pathUtilities');
  const onAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  class Entry {
    uri: string;
    constructor(...parts: unknown[]) {
      this.uri = PathUtilities.join(...parts);
    }
    get exists() {
      return mockFiles.has(this.uri) || mockFolders.has(this.uri);
    }
    checkNew() {
      // As java.net.URI does, which JavaFile.kt hands every address to.
      if (onAndroid && /[^\w\-.~!*'();:@&=+$,/%]/.test(this.uri)) throw new Error('Illegal character in path');
      if (Buffer.byteLength(PathUtilities.basename(this.uri)) > 255) throw new Error('File name too long');
      if (this.exists) throw new Error('It already exists');
    }
  }
  class Directory extends Entry {
    create() {
      this.checkNew();
      mockFolders.add(this.uri);
    }
    delete() {
      mockFolders.delete(this.uri);
      for (const uri of mockFiles.keys()) if (uri.startsWith(`${this.uri}/`)) mockFiles.delete(uri);
    }
  }
  class File extends Entry {
    get size() {
      return mockFiles.get(this.uri)?.length ?? 0;
    }
    create() {
      this.checkNew();
      if (!mockFolders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('No such file or directory');
      this.write(new Uint8Array());
    }
    write(bytes: Uint8Array) {
      mockFiles.set(this.uri, Buffer.from(bytes));
    }
  }
  return { File, Directory, Paths: { cache: 'file:///cache/' } };
});

// A phone's network layer reads each `{ uri }` part from its file. Here the body is put together for Node's.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
http.interceptors.request.use((call) => {
  if (!(call.data instanceof FormData)) return call;
  const parts = (call.data as any)
    .getParts()
    .flatMap(({ headers, string, uri }: any) => [
      ['--part', ...Object.entries(headers).map((header) => header.join(': ')), '\r\n'].join('\r\n'),
      string ?? mockFiles.get(uri),
      '\r\n',
    ]);
  call.data = Buffer.concat([...parts, '--part--\r\n'].map((part) => Buffer.from(part)));
  call.headers.setContentType(`${call.headers.getContentType()}; boundary=part`);
  return call;
});
