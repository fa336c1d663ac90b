import { metresAway } from '../../../support/company';

interface FakeFix {
  lat: number;
  lng: number;
  accuracy: number | null;
  mocked?: boolean;
  ageMs?: number;
}

const onSite = () => ({
  /** `askable` is how Android reports both a first refusal and an "Only this time" that has expired. */
  permission: 'granted' as 'granted' | 'approximate' | 'denied' | 'askable' | 'undetermined',
  /** What the person answers when the system asks. */
  answer: 'granted' as 'granted' | 'denied' | 'askable',
  servicesOn: true,
  playServices: true,
  /** What a watch reports as it starts. */
  fixes: [{ ...metresAway(30), accuracy: 12 }] as FakeFix[],
  watchesStarted: 0,
  watchers: new Set<(location: object) => void>(),
});

const mockGps = {
  ...onSite(),
  standAt(metres: number, more: Partial<FakeFix> = {}) {
    mockGps.fixes = [{ ...metresAway(metres), accuracy: 12, ...more }];
  },
  /** Gives a fix to every running watch. */
  report({ lat, lng, accuracy, mocked, ageMs = 0 }: FakeFix) {
    const location = { coords: { latitude: lat, longitude: lng, accuracy }, mocked, timestamp: Date.now() - ageMs };
    mockGps.watchers.forEach((watcher) => watcher(location));
  },
};
export const gps = mockGps;

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: async () => mockGps.servicesOn,
  async getForegroundPermissionsAsync() {
    const rough = mockGps.permission === 'approximate';
    const status = rough ? 'granted' : mockGps.permission.replace('askable', 'denied');
    const details =
      jest.requireActual('react-native').Platform.OS === 'ios'
        ? { ios: { accuracy: rough ? 'reduced' : 'full' } }
        : { android: { accuracy: rough ? 'coarse' : 'fine' } };
    return { status, granted: status === 'granted', canAskAgain: mockGps.permission !== 'denied', ...details };
  },
  async requestForegroundPermissionsAsync() {
    mockGps.permission = mockGps.answer;
    return jest.requireMock('expo-location').getForegroundPermissionsAsync();
  },
  async getCurrentPositionAsync() {
    throw new Error(
      mockGps.playServices
        ? 'Current location is unavailable. Make sure that location services are enabled'
        : 'Location request has been rejected: 17: API: LocationServices.API is not available on this device.',
    );
  },
  async watchPositionAsync(_options: object, watcher: (location: object) => void) {
    mockGps.watchesStarted += 1;
    mockGps.watchers.add(watcher);
    await Promise.resolve();
    if (mockGps.playServices) mockGps.fixes.forEach(mockGps.report);
    return { remove: () => mockGps.watchers.delete(watcher) };
  },
}));

beforeEach(() => void Object.assign(mockGps, onSite()));
