import Constants from 'expo-constants';

const extra = Constants.expoConfig?.extra ?? {};

/** The backend's address, when the build names one. Otherwise the person is asked for it at sign-in. */
export const BUILT_IN_SERVER_URL: string | null = typeof extra.serverUrl === 'string' ? extra.serverUrl : null;

export const HAS_GOOGLE_MAPS_KEY: boolean = extra.hasGoogleMapsKey === true;
