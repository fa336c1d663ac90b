import type { ZoneTable } from '@/domain/common/zones';
import type { Context } from '../../context';
import { zoneTable } from '../../zoneRules';
import type { Actor } from '../auth/sessions';

/** Every zone that the company uses or has used. */
export function companyZones(context: Context, actor: Actor): ZoneTable {
  return zoneTable([actor.company.timezone], context.now());
}
