import type { ReactElement, ReactNode } from 'react';
import { previewOf } from '@/domain/announcements/announcements';
import type { Audience } from '@/domain/announcements/managed';
import { api } from '../../api/client';
import type { FieldBinding } from '../../hooks/useForm';
import { useResource } from '../../hooks/useResource';
import { CheckboxGroup, Loaded, Segmented } from '../../ui';

export const headcount = (people: number): string =>
  `${people.toLocaleString('en')} ${people === 1 ? 'person' : 'people'}`;

export const isEmptyChoice = (audience: Audience | null): boolean =>
  audience !== null && audience.locationIds.length + audience.departments.length === 0;

function ChosenNames({ locationIds, departments }: Audience): string {
  const locations = useResource(api.announcements.audienceChoices, undefined).data?.locations;
  const siteName = (id: string): string => locations?.find((site) => site.id === id)?.name ?? '…';
  return previewOf([...locationIds.map(siteName), ...departments].join(', '));
}

export function AudienceName({ audience }: { audience: Audience | null }): ReactNode {
  return audience ? <ChosenNames {...audience} /> : 'Everyone';
}

function Choices({ value, onChange, error }: FieldBinding<Audience>): ReactElement {
  const query = useResource(api.announcements.audienceChoices, undefined);
  return (
    <Loaded query={query}>
      {({ locations, departments }) => {
        const emptied = value.departments.filter((name) => !departments.some((known) => known.name === name));
        return (
          <div className="columns">
            <CheckboxGroup
              label="Work locations"
              options={locations
                .filter(({ id, archived }) => !archived || value.locationIds.includes(id))
                .map(({ id, name, people }) => ({ value: id, label: `${name} (${people})` }))}
              value={value.locationIds}
              onChange={(locationIds) => onChange({ ...value, locationIds })}
              error={error}
            />
            <CheckboxGroup
              label="Departments"
              options={[...departments, ...emptied.map((name) => ({ name, people: 0 }))].map(({ name, people }) => ({
                value: name,
                label: `${name} (${people})`,
              }))}
              value={value.departments}
              onChange={(chosen) => onChange({ ...value, departments: chosen })}
            />
          </div>
        );
      }}
    </Loaded>
  );
}

export function AudienceField({ value, onChange, error }: FieldBinding<Audience | null>): ReactElement {
  const counted = useResource(api.announcements.countAudience, { audience: value });
  const people = isEmptyChoice(value) ? 0 : counted.data?.people;
  return (
    <>
      <div className="row">
        <Segmented
          label="Who it is for"
          options={[
            { value: 'everyone', label: 'Everyone' },
            { value: 'some', label: 'Locations or departments' },
          ]}
          value={value ? 'some' : 'everyone'}
          onChange={(who) => onChange(who === 'some' ? (value ?? { locationIds: [], departments: [] }) : null)}
        />
        <span className="muted" aria-live="polite">
          {people !== undefined && `It goes to ${headcount(people)}${value ? ' now, and follows those who move' : ''}.`}
        </span>
      </div>
      {value && <Choices value={value} onChange={onChange} error={error} />}
    </>
  );
}
