import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { WorkLocation } from '@/domain/company/company';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { EmployeeRecord } from '@/domain/people/people';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Card, Checkbox, CheckboxGroup, EmployeePicker, Form, TextField, UnsavedGuard } from '../../ui';
import { GapsField } from './GapsField';

interface Props {
  /** Undefined for a new one. */
  employee?: EmployeeRecord;
  locations: WorkLocation[];
  onSaved?(employee: EmployeeRecord): void;
}

export function EmployeeForm({ employee, locations, onSaved }: Props): ReactElement {
  const today = useToday();
  const offered = locations.filter(({ id, archived }) => !archived || employee?.locationIds.includes(id));
  const form = useForm({
    initial: {
      fullName: employee?.fullName ?? '',
      employeeNo: employee?.employeeNo ?? '',
      email: employee?.email ?? '',
      phone: employee?.phone ?? '',
      department: employee?.department ?? '',
      position: employee?.position ?? '',
      joinDate: employee?.joinDate ?? today,
      leavingDate: employee?.leavingDate ?? '',
      gaps: employee?.gaps ?? [],
      offSite: employee?.offSite ?? false,
      managerId: employee?.manager ?? null,
      locationIds: employee?.locationIds ?? (offered.length === 1 ? offered.map(({ id }) => id) : []),
      isApprover: employee?.isApprover ?? false,
      isAdmin: employee?.isAdmin ?? false,
    },
    live: true,
    submit(values, { managerId: picked, ...changes }) {
      const managerId = picked && picked.id;
      const leavingDate = changes.leavingDate === '' ? null : changes.leavingDate;
      return employee
        ? api.people.update({ id: employee.id, ...changes, managerId, leavingDate })
        : api.people.add({ ...values, managerId, leavingDate });
    },
    success: 'Employee saved',
    onDone: onSaved,
  });

  const managerId = form.values.managerId?.id;
  const manager = useResource(api.people.get, { id: managerId ?? '' }, { enabled: Boolean(managerId) }).data;
  const managerDecides = manager?.isApprover && manager.status === 'active';

  return (
    <Form form={form} submitLabel="Save employee">
      <Card title="Person" icon="person-outline">
        <div className="columns">
          <TextField label="Full name" required maxLength={MAX_LENGTH.name} {...form.field('fullName')} />
          <TextField label="Employee number" required maxLength={MAX_LENGTH.employeeNo} {...form.field('employeeNo')} />
          <TextField
            label="Email"
            inputMode="email"
            autoCapitalize="none"
            required={form.values.isAdmin}
            hint="Without one, they sign in with their employee number."
            maxLength={MAX_LENGTH.email}
            {...form.field('email')}
          />
          <TextField label="Phone" type="tel" maxLength={MAX_LENGTH.phone} {...form.field('phone')} />
        </div>
      </Card>
      <Card title="Employment" icon="briefcase-outline">
        <div className="columns">
          <TextField label="Department" required maxLength={MAX_LENGTH.name} {...form.field('department')} />
          <TextField label="Position" required maxLength={MAX_LENGTH.name} {...form.field('position')} />
          <TextField label="Join date" type="date" required {...form.field('joinDate')} />
          {employee && (
            <TextField
              label="Leaving date"
              type="date"
              required={employee.status === 'inactive'}
              hint="Their last day, once it is known. They can sign in until you deactivate them."
              {...form.field('leavingDate')}
            />
          )}
          <EmployeePicker
            label="Manager"
            excludeId={employee?.id}
            hint={
              managerDecides
                ? 'Reviews their days and decides their requests.'
                : 'Without an active manager who is an approver, HR reviews their days and requests.'
            }
            {...form.field('managerId')}
          />
        </div>
        <GapsField recorded={employee?.gaps ?? []} {...form.field('gaps')} />
        <CheckboxGroup
          label="Work locations"
          options={offered.map(({ id, name, archived }) => ({
            value: id,
            label: archived ? `${name} (archived)` : name,
          }))}
          hint={
            offered.length > 0 ? (
              'Clocking anywhere else needs a note and is flagged.'
            ) : (
              <Link to="/locations">Add a work location</Link>
            )
          }
          {...form.field('locationIds')}
        />
        <Checkbox
          label="Works off site"
          hint="Clocking away from a work location still needs a note and shows, but waits for no review."
          {...form.field('offSite')}
        />
      </Card>
      <Card title="Rights" icon="lock-closed-outline">
        <div className="columns">
          <Checkbox
            label="Approver"
            hint="Reviews the days and requests of direct reports in the app."
            {...form.field('isApprover')}
          />
          <Checkbox
            label="HR administrator"
            hint="Uses this console and sees everyone's records."
            {...form.field('isAdmin')}
          />
        </div>
      </Card>
      <UnsavedGuard when={form.dirty} />
    </Form>
  );
}
