import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { http } from '@/services/api';

/** The phone's files, by address. */
const mockFiles = new Map<string, Buffer>();

const mockDefaults = () => ({
  cameraAllowed: true,
  /** What the next picker hands over; null backs out. */
  next: null as { name: string; bytes: Buffer } | null,
  /** A picture that Android kept when it ended the app. */
  interrupted: false,
  /** The files that were handed to the share sheet. */
  shared: [] as Buffer[],
  dateDialog: null as any,
});
const mockPickers = mockDefaults();
export const pickers = mockPickers;
beforeEach(() => void Object.assign(mockPickers, mockDefaults()));

function mockPick() {
  const { next } = mockPickers;
  if (!next) return { canceled: true, assets: null };
  const uri = `file:///picked/${next.name}`;
  mockFiles.set(uri, next.bytes);
  return { canceled: false, assets: [{ uri, name: next.name, width: 4000, height: 3000 }] };
}

jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => mockPick() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockPickers.cameraAllowed }),
  launchCameraAsync: async () => mockPick(),
  launchImageLibraryAsync: async () => mockPick(),
  getPendingResultAsync: async () => (mockPickers.interrupted ? mockPick() : null),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: () => undefined,
      renderAsync: async () => ({
        async saveAsync() {
          mockFiles.set(`${uri}.jpg`, Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), mockFiles.get(uri)!]));
          return { uri: `${uri}.jpg` };
        },
      }),
    }),
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: async (uri: string) => mockPickers.shared.push(mockFiles.get(uri)!) }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: any[]) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get size() {
      return mockFiles.get(this.uri)?.length;
    }
    create() {}
    write(bytes: Uint8Array) {
      mockFiles.set(this.uri, Buffer.from(bytes));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="date-wheel" {...props} />,
    DateTimePickerAndroid: { open: (props: object) => (mockPickers.dateDialog = props) },
  };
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

const tap = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

/** Chooses a `YYYY-MM-DD` or `HH:mm` in the platform's own picker. With no value, it takes the one that it opens on. */
export async function pickDateTime(label: string, value?: string) {
  await tap(label);
  const picker = Platform.OS === 'ios' ? screen.getByTestId('date-wheel').props : mockPickers.dateDialog;
  // Late in the evening, when the date in UTC is already the next one.
  const chosen = value && new Date(value.includes(':') ? `2027-01-06T${value}` : `${value}T23:30`);
  if (chosen || Platform.OS === 'android') await act(async () => picker.onValueChange({}, chosen ?? picker.value));
  if (Platform.OS === 'ios') await tap('Done');
}

export async function pickOption(label: string, value: string) {
  if (Platform.OS === 'ios') await tap(label);
  const picker = screen.UNSAFE_getByType(jest.requireActual('@react-native-picker/picker').Picker);
  await act(async () => picker.props.onValueChange(value));
  if (Platform.OS === 'ios') await tap('Done');
}
