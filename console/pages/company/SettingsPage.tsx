import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { MAX_GRACE_MINUTES } from '@/domain/common/limits';
import { HIGHEST_CLAIM_AMOUNT } from '@/domain/company/company';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { Card, Checkbox, CheckboxGroup, Form, PageHeader, TextField, UnsavedGuard } from '../../ui';
import { CompanyFields } from './CompanyFields';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map((label, index) => ({
  label,
  value: (index + 1) % 7,
}));

const ifChanged = (typed: string | undefined): number | undefined => (typed ? Number(typed) : undefined);

export function SettingsPage(): ReactElement {
  const { company } = useMe();
  const form = useForm({
    live: true,
    initial: { ...company, graceMinutes: String(company.graceMinutes), maxClaimAmount: String(company.maxClaimAmount) },
    submit: (_values, { graceMinutes, maxClaimAmount, ...changes }) =>
      api.company.update({
        ...changes,
        graceMinutes: ifChanged(graceMinutes),
        maxClaimAmount: ifChanged(maxClaimAmount),
      }),
    success: 'Settings saved',
  });

  return (
    <>
      <PageHeader
        title="Settings"
        description="Changes apply from today. Earlier days, and any day already clocked, keep the rules they had."
      />
      <Form form={form} submitLabel="Save settings">
        <Card title="Company" icon="business-outline">
          <CompanyFields
            name={form.field('name')}
            timezone={form.field('timezone')}
            currency={form.field('currency')}
          />
        </Card>
        <Card title="Working hours" icon="time-outline">
          <p className="muted">
            For everyone who has no <Link to="/patterns">work pattern</Link>.
          </p>
          <CheckboxGroup label="Workdays" options={WEEKDAYS} {...form.field('workdays')} />
          <div className="columns">
            <TextField label="Work starts at" type="time" required {...form.field('workStart')} />
            <TextField
              label="Grace in minutes"
              type="number"
              min={0}
              max={MAX_GRACE_MINUTES}
              required
              hint="A first clock-in after the start plus this grace is late."
              {...form.field('graceMinutes')}
            />
          </div>
          <Checkbox
            label="Flag clocking from a browser"
            hint="A browser's position is easy to fake, so those days go to the manager."
            {...form.field('flagBrowser')}
          />
        </Card>
        <Card title="Reimbursements" icon="receipt-outline">
          <div className="columns">
            <TextField
              label="Largest claim"
              type="number"
              min={1}
              max={HIGHEST_CLAIM_AMOUNT}
              required
              hint={`One claim can be for up to ${Number(form.values.maxClaimAmount).toLocaleString('en')} ${form.values.currency}.`}
              {...form.field('maxClaimAmount')}
            />
          </div>
        </Card>
        <UnsavedGuard when={form.dirty} />
      </Form>
    </>
  );
}
