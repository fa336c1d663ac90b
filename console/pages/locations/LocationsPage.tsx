import { useState, type ReactElement } from 'react';
import type { WorkLocation } from '@/domain/company/company';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { ArchiveButton, Button, Chip, FormDialog, Loaded, PageHeader, Table, type Column } from '../../ui';
import { coordinatesError, formatCoordinates, LocationFields, NEW_LOCATION, toLocation } from './LocationFields';
import { Stranded, WouldStrand } from './StrandedNotices';
import { useLocations } from './useLocations';

export function LocationsPage(): ReactElement {
  const query = useLocations();
  const [editing, setEditing] = useState<{ location?: WorkLocation }>();
  const columns: Column<WorkLocation>[] = [
    { header: 'Name', cell: ({ name }) => <strong>{name}</strong> },
    { header: 'Coordinates', cell: formatCoordinates },
    { header: 'Radius', cell: ({ radiusM }) => `${radiusM} m` },
    { header: 'Status', cell: ({ archived }) => (archived ? <Chip>Archived</Chip> : <Chip tone="good">In use</Chip>) },
    {
      header: 'Actions',
      kind: 'actions',
      cell: (location) => (
        <>
          <Button variant="plain" aria-label={`Edit ${location.name}`} onClick={() => setEditing({ location })}>
            Edit
          </Button>
          <ArchiveButton
            update={api.locations.update}
            record={location}
            effect="Clocking there will count as outside the radius. Past days stay as they are."
          >
            <WouldStrand id={location.id} />
          </ArchiveButton>
        </>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Work locations"
        description="Each clock event is checked against the nearest location assigned to that employee."
      >
        <Button variant="primary" icon="add" onClick={() => setEditing({})}>
          Add location
        </Button>
      </PageHeader>
      <Stranded />
      <Loaded query={query}>
        {({ items }) => (
          <Table
            label="Work locations"
            rows={items}
            columns={columns}
            rowKey={({ id }) => id}
            empty={{
              icon: 'location-outline',
              title: 'No work locations yet',
              text: 'Add the places where people work, then assign them under Employees.',
            }}
          />
        )}
      </Loaded>
      {editing && <LocationDialog {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

function LocationDialog({ location, onClose }: { location?: WorkLocation; onClose(): void }): ReactElement {
  const form = useForm({
    initial: location
      ? { name: location.name, coordinates: formatCoordinates(location), radiusM: String(location.radiusM) }
      : NEW_LOCATION,
    validate: ({ coordinates }) => ({ coordinates: coordinatesError(coordinates) }),
    submit: (values) =>
      location
        ? api.locations.update({ id: location.id, ...toLocation(values) })
        : api.locations.add(toLocation(values)),
    success: location ? 'Location saved' : 'Location saved. Assign it under Employees.',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={location ? 'Edit location' : 'Add location'}
      wide
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <LocationFields
        name={form.field('name')}
        coordinates={form.field('coordinates')}
        radiusM={form.field('radiusM')}
      />
    </FormDialog>
  );
}
