import type { ReactElement } from 'react';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/common/limits';
import { api } from '../../api/client';
import { keepSession } from '../../api/session';
import { useForm } from '../../hooks/useForm';
import { Card, Form, TextField } from '../../ui';
import { CompanyFields } from '../company/CompanyFields';
import { coordinatesError, LocationFields, NEW_LOCATION, toLocation } from '../locations/LocationFields';

export function OwnCompanyForm({ token, onDone }: { token: string; onDone(): void }): ReactElement {
  const form = useForm({
    initial: {
      name: '',
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      currency: 'USD',
      adminName: '',
      adminEmail: '',
      password: '',
      repeated: '',
      'location.name': '',
      coordinates: '',
      'location.radiusM': NEW_LOCATION.radiusM,
    },
    validate: ({ coordinates, password, repeated }) => ({
      coordinates: coordinatesError(coordinates),
      // With no mail server and no second administrator, a mistyped first password locks the company out.
      repeated: repeated === password ? undefined : 'The two passwords differ.',
    }),
    submit: ({ repeated, coordinates, 'location.name': name, 'location.radiusM': radiusM, ...company }) =>
      api.setup.ownCompany({
        token,
        ...company,
        location: toLocation({ name, coordinates, radiusM }),
      }),
    onDone(session) {
      onDone();
      keepSession(session.token, form.values.adminEmail);
    },
  });

  return (
    <Form form={form} submitLabel="Create company">
      <Card title="Company" icon="business-outline">
        <CompanyFields name={form.field('name')} timezone={form.field('timezone')} currency={form.field('currency')} />
      </Card>
      <Card title="Your account" icon="person-outline">
        <div className="columns">
          <TextField
            label="Your name"
            autoComplete="name"
            required
            maxLength={MAX_LENGTH.name}
            {...form.field('adminName')}
          />
          <TextField
            label="Your email"
            type="email"
            autoComplete="username"
            required
            maxLength={MAX_LENGTH.email}
            {...form.field('adminEmail')}
          />
          <TextField
            label="Password"
            type="password"
            autoComplete="new-password"
            required
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            {...form.field('password')}
          />
          <TextField
            label="Password again"
            type="password"
            autoComplete="new-password"
            required
            {...form.field('repeated')}
          />
        </div>
      </Card>
      <Card title="First work location" icon="location-outline">
        <LocationFields
          name={form.field('location.name')}
          coordinates={form.field('coordinates')}
          radiusM={form.field('location.radiusM')}
        />
      </Card>
    </Form>
  );
}
