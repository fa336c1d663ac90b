import type { ReactElement } from 'react';
import { formatZone } from '@/domain/common/format';
import { MINUTE_MS, toInstant } from '@/domain/common/time';
import type { ZoneChoice } from '@/domain/common/zones';
import { api, problemOf } from '../../api/client';
import type { FieldBinding } from '../../hooks/useForm';
import { useResource } from '../../hooks/useResource';
import { SelectField } from '../../ui';

interface Props extends FieldBinding<string> {
  hint: string;
  /** Names the choice of no zone, where there is one. */
  none?: string;
}

/** The city comes first, because typing in a list of options matches their beginnings. */
function labelOf({ name, offsetMinutes }: ZoneChoice): string {
  const offset = `${offsetMinutes < 0 ? '−' : '+'}${toInstant(Math.abs(offsetMinutes) * MINUTE_MS).slice(11, 16)}`;
  return name === 'UTC' ? name : `${formatZone(name)} · ${name.split('/')[0]} · UTC${offset}`;
}

export function ZoneField({ hint, none, ...field }: Props): ReactElement {
  const query = useResource(api.company.timeZones, undefined, { enabled: true, staleTime: 'static' });
  const zones = (query.data?.items ?? []).map((zone) => ({ value: zone.name, label: labelOf(zone) }));
  // A browser or an earlier setting may call a zone by a former name.
  if (field.value && !zones.some(({ value }) => value === field.value)) {
    zones.push({ value: field.value, label: formatZone(field.value) });
  }
  zones.sort((a, b) => a.label.localeCompare(b.label));
  return (
    <SelectField
      label="Time zone"
      hint={`${hint} Type a city to find it.`}
      options={none ? [{ value: '', label: none }, ...zones] : zones}
      {...field}
      error={field.error ?? (query.error ? problemOf(query.error).message : undefined)}
    />
  );
}
