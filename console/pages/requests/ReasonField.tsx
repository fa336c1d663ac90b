import type { ReactElement } from 'react';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { FieldBinding } from '../../hooks/useForm';
import { TextArea } from '../../ui';

export function ReasonField(field: FieldBinding<string>): ReactElement {
  return <TextArea label="Reason" hint="The employee sees this." required maxLength={MAX_LENGTH.note} {...field} />;
}
