import type { ReactElement } from 'react';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import { goBack } from '@/components/ui/Screen';
import { MAX_PERMISSION_HOURS, permissionErrors } from '@/domain/requests/requestRules';
import type { EmployeeRequest, PermissionInput } from '@/domain/requests/requests';
import { useToday } from '@/hooks/useNow';
import { useRequestForm } from '@/hooks/useRequestForm';
import { FormButtons, ReasonField } from './formParts';

export function PermissionForm({ draft }: { draft?: EmployeeRequest & PermissionInput }): ReactElement {
  const today = useToday();
  const { date = today, fromTime = '', toTime = '', reason = '' } = draft ?? {};
  const form = useRequestForm<PermissionInput>({
    draft,
    initial: { kind: 'permission', date, fromTime, toTime, reason },
    check: (input) => (input.date && input.fromTime && input.toTime ? permissionErrors(input, today) : {}),
    onSaved: goBack,
  });
  const { values, set, errors } = form;
  return (
    <>
      <DateTimeField
        mode="date"
        label="Date"
        required
        hint={`A permission is a short absence during a workday, of up to ${MAX_PERMISSION_HOURS} hours.`}
        value={values.date}
        onChange={(value) => set({ date: value })}
        error={errors.date}
      />
      <FieldPair>
        <DateTimeField
          mode="time"
          label="From"
          required
          value={values.fromTime}
          onChange={(value) => set({ fromTime: value })}
          error={errors.fromTime}
        />
        <DateTimeField
          mode="time"
          label="To"
          required
          startAt={values.fromTime}
          value={values.toTime}
          onChange={(value) => set({ toTime: value })}
          error={errors.toTime}
        />
      </FieldPair>
      <ReasonField value={values.reason} onChangeText={(value) => set({ reason: value })} error={errors.reason} />
      <FormButtons form={form} offersDraft={!!draft} />
    </>
  );
}
