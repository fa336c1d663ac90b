import { useState, type ReactElement } from 'react';
import { plural } from '@/domain/common/format';
import type { people } from '@/domain/contract/people';
import type { InputOf } from '@/domain/contract/route';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { Button, Checkbox, FormDialog, SelectField } from '../../ui';
import { useLocations } from '../locations/useLocations';

interface Props {
  filter: InputOf<typeof people.ids>;
  /** How many people the filter matches. */
  count: number;
}

function AssignSiteDialog({ filter, count, onClose }: Props & { onClose(): void }): ReactElement {
  const sites = useLocations().data?.items ?? [];
  const present = sites.find(({ id }) => id === filter.locationId);
  const options = sites
    .filter((site) => !site.archived && site !== present)
    .map(({ id, name }) => ({ value: id, label: name }));
  const form = useForm({
    initial: { id: '', move: true },
    submit: (values) => api.locations.assign({ ...values, people: filter }),
    success: 'Work location assigned',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={`Work location for ${plural(count, 'employee')}`}
      form={form}
      submitLabel="Assign"
      onClose={onClose}
    >
      <SelectField
        label="Assign to"
        required
        options={[{ value: '', label: 'Choose…' }, ...options]}
        {...form.field('id')}
      />
      {present && <Checkbox label={`Take them off ${present.name}`} {...form.field('move')} />}
    </FormDialog>
  );
}

/** Gives a work location to everyone on the filtered list, on all its pages. */
export function AssignSiteButton(props: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="location-outline" disabled={props.count === 0} onClick={() => setOpen(true)}>
        Assign work location
      </Button>
      {open && <AssignSiteDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
