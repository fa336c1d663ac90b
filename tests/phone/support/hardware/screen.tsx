import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class MapView extends Component {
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
  AppState.currentState = 'active';
});
