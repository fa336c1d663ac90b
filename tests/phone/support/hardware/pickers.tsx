import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { files as mockFiles } from './files';

const mockDefaults = () => ({
  cameraAllowed: true,
  /** What the next picker hands over; null backs out. A picture is 4000 by 3000 unless it says otherwise. */
  next: null as { name: string; bytes: Buffer; width?: number; height?: number } | null,
  /** A picture that Android kept when it ended the app. */
  interrupted: false,
  /** What each picture was resized to. */
  resized: [] as object[],
  /** The files that were handed to the share sheet, and their names there. */
  shared: [] as Buffer[],
  sharedNames: [] as string[],
  dateDialog: null as any,
});
const mockPickers = mockDefaults();
export const pickers = mockPickers;
beforeEach(() => void Object.assign(mockPickers, mockDefaults()));

/** Each library hands over a copy in the app's cache, under a name of its own making. */
function mockCopy(bytes: Buffer, extension: string) {
  const uri = `file:///cache/picked/0f3a-${mockFiles.size}.${extension}`;
  mockFiles.set(uri, bytes);
  return uri;
}

function mockPick(describe: (name: string, uri: string) => object) {
  if (!mockPickers.next) return { canceled: true, assets: null };
  const { name, bytes, width = 4000, height = 3000 } = mockPickers.next;
  const extension = name.split('.').at(-1)!.toLowerCase();
  const uri = mockCopy(bytes, extension);
  const mimeType = { pdf: 'application/pdf', jpg: 'image/jpeg' }[extension] ?? `image/${extension}`;
  return { canceled: false, assets: [{ uri, mimeType, width, height, ...describe(name, uri) }] };
}

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => mockPick((name, uri) => ({ name, size: mockFiles.get(uri)!.length })),
}));

jest.mock('expo-image-picker', () => {
  const onAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  const shoot = () => mockPick((_name, uri) => ({ fileName: onAndroid ? uri.split('/').at(-1) : null }));
  return {
    requestCameraPermissionsAsync: async () => ({ granted: mockPickers.cameraAllowed }),
    async launchCameraAsync() {
      if (!mockPickers.cameraAllowed) throw new Error('Missing camera or camera roll permission');
      return shoot();
    },
    launchImageLibraryAsync: async () => mockPick((fileName) => ({ fileName })),
    async getPendingResultAsync() {
      const kept = onAndroid && mockPickers.interrupted;
      mockPickers.interrupted = false;
      return kept ? shoot() : null;
    },
  };
});

jest.mock('expo-image-manipulator', () => {
  const SIGNATURES: Record<string, string> = { jpeg: 'ffd8ff', png: '89504e470d0a1a0a' };
  const manipulate = (uri: string) => ({
    resize: (size: object) => mockPickers.resized.push(size),
    async renderAsync() {
      const pixels = mockFiles.get(uri);
      if (!pixels?.length) throw new Error(`Could not load the image: ${uri}`);
      return {
        saveAsync: async ({ format }: any) => ({
          uri: mockCopy(Buffer.concat([Buffer.from(SIGNATURES[format]!, 'hex'), pixels]), format),
        }),
      };
    },
  });
  return { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate } };
});

jest.mock('expo-sharing', () => ({
  async shareAsync(uri: string) {
    if (!mockFiles.has(uri)) throw new Error('Not allowed to read file under given URL.');
    mockPickers.shared.push(mockFiles.get(uri)!);
    mockPickers.sharedNames.push(decodeURIComponent(uri.split('/').at(-1)!));
  },
}));

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="date-wheel" {...props} />,
    DateTimePickerAndroid: { open: (props: object) => (mockPickers.dateDialog = props) },
  };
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
