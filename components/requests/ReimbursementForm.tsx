import type { ReactElement } from 'react';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import { SelectField } from '@/components/fields/SelectField';
import { Banner } from '@/components/ui/Banner';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ATTACHMENT_MESSAGES, receiptDate, reimbursementErrors } from '@/domain/requests/requestRules';
import { CATEGORIES, type Category, type EmployeeRequest, type ReimbursementInput } from '@/domain/requests/requests';
import { useRequester } from '@/hooks/useRequester';
import { useRequestForm } from '@/hooks/useRequestForm';
import { AttachmentField } from './AttachmentField';
import { FormButtons, ReasonField } from './formParts';

const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, label]) => ({ value: value as Category, label }));

export function ReimbursementForm({ draft }: { draft?: EmployeeRequest & ReimbursementInput }): ReactElement {
  const requester = useRequester();
  const { currency } = requester.company;
  const { expenseDate = receiptDate(requester), amount = '', description = '' } = draft ?? {};
  const form = useRequestForm<ReimbursementInput>({
    draft,
    initial: {
      kind: 'reimbursement',
      category: draft?.category ?? '',
      expenseDate,
      amount,
      currency: draft?.currency ?? currency,
      description,
    },
    check: (input) => reimbursementErrors(input, requester),
    needsFile: () => ATTACHMENT_MESSAGES.reimbursement,
    onSaved: goBack,
  });
  const { values, set, errors } = form;
  return (
    <>
      <SelectField
        label="Category"
        required
        options={CATEGORY_OPTIONS}
        value={values.category}
        onChange={(category) => set({ category })}
        error={errors.category}
      />
      <FieldPair>
        <DateTimeField
          mode="date"
          label="Expense date"
          required
          value={values.expenseDate}
          onChange={(value) => set({ expenseDate: value })}
          error={errors.expenseDate}
        />
        <TextField
          label="Amount"
          required
          inputMode="decimal"
          placeholder="0.00"
          trailing={<Text muted>{values.currency}</Text>}
          value={values.amount}
          onChangeText={(value) => set({ amount: value })}
          // Half an amount, such as "0.", is not a mistake yet.
          error={form.tried ? errors.amount : null}
        />
      </FieldPair>
      {values.currency !== currency && (
        <Banner
          tone={form.tried ? 'bad' : 'warning'}
          message={`The company now takes claims in ${currency}. Change the currency, and check the amount.`}
          actions={[{ label: `Claim in ${currency}`, onPress: () => set({ currency }) }]}
        />
      )}
      <ReasonField
        label="Description"
        value={values.description}
        onChangeText={(value) => set({ description: value })}
        error={errors.description}
      />
      <AttachmentField label="Receipts" form={form} />
      <FormButtons form={form} offersDraft />
    </>
  );
}
