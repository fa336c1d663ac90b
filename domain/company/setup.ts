import type { ParsedOf } from '../contract/route';
import type { setup } from '../contract/setup';

export type SetupInput = ParsedOf<typeof setup.ownCompany>;

export const SAMPLE_ADMIN_EMAIL = 'administrator@sample.example';

export interface SampleAccount {
  role: string;
  fullName: string;
  email: string;
  password: string;
}
