import type { ReactElement } from 'react';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import { goBack } from '@/components/ui/Screen';
import { permissionErrors, permissionHint } from '@/domain/requests/permission';
import type { EmployeeRequest, PermissionInput } from '@/domain/requests/requests';
import { dateAt, scheduleFor } from '@/domain/schedule/schedule';
import { useRequester } from '@/hooks/useRequester';
import { useRequestForm } from '@/hooks/useRequestForm';
import { FormButtons, ReasonField } from './formParts';

export function PermissionForm({ draft }: { draft?: EmployeeRequest & PermissionInput }): ReactElement {
  const requester = useRequester();
  const today = scheduleFor(requester.calendar, dateAt(requester.calendar, requester.now));
  const { date = today.isWorkday ? today.date : '', fromTime = '', toTime = '', reason = '' } = draft ?? {};
  const form = useRequestForm<PermissionInput>({
    draft,
    initial: { kind: 'permission', date, fromTime, toTime, reason },
    check: (input) => (input.date ? permissionErrors(input, requester) : {}),
    onSaved: goBack,
  });
  const { values, set, errors } = form;
  return (
    <>
      <DateTimeField
        mode="date"
        label="Date"
        required
        hint={permissionHint(values.date ? scheduleFor(requester.calendar, values.date) : null)}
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
