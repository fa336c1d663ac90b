import type { WorkLocation } from './company';

/** `POST /setup`: a person's own company. */
export interface SetupInput {
  token: string;
  name: string;
  timezone: string;
  currency: string;
  adminName: string;
  adminEmail: string;
  password: string;
  location: Pick<WorkLocation, 'name' | 'lat' | 'lng' | 'radiusM'>;
}

/** `POST /setup/sample`. The sample site is put at the given position, so that clocking can be tried on site. */
export interface SampleSetupInput {
  token: string;
  timezone: string;
  lat?: number;
  lng?: number;
}

export interface SampleAccount {
  role: string;
  fullName: string;
  email: string;
  password: string;
}
