import type { ReactElement } from 'react';
import { api } from '../api/client';
import type { FieldBinding } from '../hooks/useForm';
import { useResource } from '../hooks/useResource';
import type { Option } from './Fields';
import { FilterSelect } from './Filters';

/** Gives a site's id, or '' for all. `more` adds choices of the page's own. */
export function SiteFilter({
  more = [],
  ...binding
}: FieldBinding<string> & { more?: Option<string>[] }): ReactElement {
  const sites = useResource(api.locations.list, undefined).data?.items ?? [];
  const options = sites
    .filter(({ id, archived }) => !archived || id === binding.value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return <FilterSelect label="Work location" all="All work locations" options={[...more, ...options]} {...binding} />;
}

/** Gives a department's name, or '' for all. */
export function DepartmentFilter(binding: FieldBinding<string>): ReactElement {
  const names = useResource(api.people.departments, undefined).data?.items ?? [];
  const options = [...new Set([...names, binding.value])].filter(Boolean).map((name) => ({ value: name, label: name }));
  return <FilterSelect label="Department" all="All departments" options={options} {...binding} />;
}
