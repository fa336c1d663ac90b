import type { Fix } from '@/domain/clock/geo';

export type LocationAccess =
  /** Never asked, or allowed only for a time that has ended. */
  | 'unasked'
  | 'granted'
  /** Granted, but the phone gives only a rough position. */
  | 'approximate'
  /** Refused, and the system would still show its question again. */
  | 'declined'
  | 'denied'
  | 'servicesOff';

export interface Reading {
  fix: Fix;
  mocked: boolean;
}

/** The location hardware, on a phone or in a browser. */
export interface Gps {
  checkAccess(): Promise<LocationAccess>;
  /** Hears of a change that comes with the app in front. Returns a function that stops listening. */
  onAccessChange?(listener: () => void): () => void;
  /** Shows the system's question. */
  askAccess(): Promise<void>;
  /** Reports fresh fixes until the returned function is called. */
  watch(onReading: (reading: Reading) => void): () => void;
  /** Android's position comes through Google Play services, which some phones lack. */
  lacksPlayServices(): Promise<boolean>;
  /** Null where no app can open them. */
  openSettings: ((access: LocationAccess) => Promise<void>) | null;
}
