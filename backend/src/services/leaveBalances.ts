import type { Me } from '@/domain/people';
import type { IsoDate } from '@/domain/time';
import type { Db } from '../database/store';
import type { Actor } from './sessions';

export async function leaveOf(_db: Db, _actor: Actor, _today: IsoDate): Promise<Pick<Me, 'leaveTypes' | 'balances'>> {
  return { leaveTypes: [], balances: [] };
}
