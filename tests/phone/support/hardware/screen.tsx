import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** The padding of each call that fitted the street map to its markers. */
const mockMapFits: object[] = [];
export const mapFits = mockMapFits;

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class MapView extends Component {
    fitToCoordinates(_corners: object[], { edgePadding }: any) {
      mockMapFits.push(edgePadding);
    }
    render() {
      return <View testID="street-map" {...this.props} />;
    }
  }
  const part = (testID: string) =>
    function Part(props: object) {
      return <View testID={testID} {...props} />;
    };
  return { __esModule: true, default: MapView, Circle: part('map-circle'), Marker: part('map-marker') };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

const listeners = new Set<(state: AppStateStatus) => void>();
AppState.addEventListener = (_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Sends the app to the background, or brings it back. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => listeners.forEach((listener) => listener(state)));
}

beforeEach(() => {
  mockMapFits.length = 0;
  AppState.currentState = 'active';
});
