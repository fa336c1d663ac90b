import type { ReactElement } from 'react';
import { CheckField } from '@/components/fields/CheckField';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import { SelectField } from '@/components/fields/SelectField';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconRow } from '@/components/ui/IconRow';
import { goBack } from '@/components/ui/Screen';
import { useMe } from '@/contexts/MeContext';
import { plural } from '@/domain/common/format';
import { leaveErrors, yearOf } from '@/domain/requests/leave';
import { describeBalance, type LeaveType } from '@/domain/requests/leaveTypes';
import { ATTACHMENT_MESSAGES } from '@/domain/requests/requestRules';
import type { EmployeeRequest, LeaveInput } from '@/domain/requests/requests';
import { outlookFacts } from '@/domain/requests/requestText';
import { useLeavePreview } from '@/hooks/useLeavePreview';
import { useToday } from '@/hooks/useNow';
import { useRequester } from '@/hooks/useRequester';
import { useRequestForm } from '@/hooks/useRequestForm';
import { AttachmentField } from './AttachmentField';
import { FormButtons, ReasonField } from './formParts';

export function LeaveForm({ draft }: { draft?: EmployeeRequest & LeaveInput }): ReactElement {
  const me = useMe();
  const requester = useRequester();
  const thisYear = yearOf(useToday());
  const typeOf = (id: string): LeaveType | undefined => me.leaveTypes.find((type) => type.id === id);
  const form = useRequestForm<LeaveInput>({
    draft,
    initial: {
      kind: 'leave',
      leaveTypeId: draft?.leaveTypeId ?? me.leaveTypes[0]?.id ?? '',
      startDate: draft?.startDate ?? '',
      endDate: draft?.endDate ?? '',
      startHalf: draft?.startHalf ?? false,
      endHalf: draft?.endHalf ?? false,
      reason: draft?.reason ?? '',
    },
    check: (leave) => (leave.startDate && leave.endDate ? leaveErrors(leave, requester) : {}),
    needsFile: (leave) => (typeOf(leave.leaveTypeId)?.requiresAttachment ? ATTACHMENT_MESSAGES.leave : null),
    onSaved: goBack,
  });
  const { values, set } = form;
  const { startDate, endDate, startHalf, endHalf } = values;
  const { days, warnings, ...outlook } = useLeavePreview(values);
  const errors = { ...(!form.saving && warnings), ...form.errors };
  const type = typeOf(values.leaveTypeId);
  const balance = type &&
    days === null && { [`Balance for ${thisYear}`]: describeBalance(thisYear, type, me.balances) };

  /** A half day stays on its end. Two that meet on one date would leave nothing, so they are cleared. */
  function setDates(start: string, end: string): void {
    set({
      startDate: start,
      endDate: end,
      ...(start === end && startHalf && endHalf && { startHalf: false, endHalf: false }),
    });
  }

  if (me.leaveTypes.length === 0) {
    return <EmptyState icon="airplane-outline" title="No leave types yet" message="Ask HR to set them up." />;
  }
  return (
    <>
      <SelectField
        label="Leave type"
        required
        options={me.leaveTypes.map(({ id, name }) => ({ value: id, label: name }))}
        value={values.leaveTypeId}
        onChange={(leaveTypeId) => set({ leaveTypeId })}
        error={errors.leaveTypeId}
      />
      <FieldPair>
        <DateTimeField
          mode="date"
          label="Start date"
          required
          value={startDate}
          onChange={(date) => setDates(date, endDate === startDate || endDate < date ? date : endDate)}
          error={errors.startDate}
        />
        <DateTimeField
          mode="date"
          label="End date"
          required
          value={endDate}
          onChange={(date) => setDates(startDate, date)}
          error={errors.endDate}
        />
      </FieldPair>
      {startDate === endDate ? (
        <CheckField
          label="Half day"
          value={startHalf || endHalf}
          onChange={(half) => set({ startHalf: half, endHalf: false })}
          error={errors.startHalf ?? errors.endHalf}
        />
      ) : (
        <FieldPair>
          <CheckField
            label="Half first day"
            value={startHalf}
            onChange={(half) => set({ startHalf: half })}
            error={errors.startHalf}
          />
          <CheckField
            label="Half last day"
            value={endHalf}
            onChange={(half) => set({ endHalf: half })}
            error={errors.endHalf}
          />
        </FieldPair>
      )}
      <Card>
        <IconRow
          icon="calendar-outline"
          label="Working days"
          value={days === null ? 'Choose your dates' : plural(days, 'day')}
        />
        {Object.entries({ ...balance, ...outlookFacts(outlook) }).map(([label, value]) => (
          <IconRow key={label} icon="pie-chart-outline" label={label} value={value} />
        ))}
      </Card>
      <ReasonField value={values.reason} onChangeText={(reason) => set({ reason })} error={errors.reason} />
      {form.takesFiles && <AttachmentField label="Attachments" form={form} />}
      <FormButtons form={form} offersDraft={!!draft} />
    </>
  );
}
