import type { ReactElement } from 'react';
import { MAX_GRACE_MINUTES } from '@/domain/common/limits';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { Card, Checkbox, CheckboxGroup, Form, PageHeader, TextField, UnsavedGuard } from '../../ui';
import { CompanyFields } from './CompanyFields';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map((label, index) => ({
  label,
  value: (index + 1) % 7,
}));

export function SettingsPage(): ReactElement {
  const { id, ...company } = useMe().company;
  const form = useForm({
    initial: { ...company, graceMinutes: String(company.graceMinutes) },
    submit: (_values, { graceMinutes, ...changes }) =>
      api.company.update({ ...changes, graceMinutes: graceMinutes ? Number(graceMinutes) : undefined }),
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
        <UnsavedGuard when={form.dirty} />
      </Form>
    </>
  );
}
