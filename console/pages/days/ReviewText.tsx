import type { ReactElement } from 'react';
import { MAX_LENGTH } from '@/domain/common/limits';
import { SEEN_BY_EMPLOYEE } from '@/domain/team/review';
import type { FieldBinding } from '../../hooks/useForm';
import { TextArea } from '../../ui';

/** A correction needs a reason; an acceptance may have a note. */
export function ReviewText({ label, ...field }: FieldBinding<string> & { label: 'Reason' | 'Note' }): ReactElement {
  const required = label === 'Reason';
  const hint = required ? SEEN_BY_EMPLOYEE : `Optional. ${SEEN_BY_EMPLOYEE}`;
  return <TextArea {...{ label, required, hint }} maxLength={MAX_LENGTH.note} {...field} />;
}
