import type { ZoneTable } from '@/domain/common/zones';
import type { Context } from '../../context';
import { zoneTable } from '../../zoneRules';
import type { Workplace } from '../company/companies';

/** Every zone that the company uses or has used. */
export function companyZones(context: Context, { company, pastHours, patterns, formerZones }: Workplace): ZoneTable {
  const dated = [company, ...pastHours, ...patterns.flatMap(({ versions }) => versions)];
  return zoneTable([...new Set([...dated.flatMap(({ timezone }) => timezone ?? []), ...formerZones])], context.now());
}
