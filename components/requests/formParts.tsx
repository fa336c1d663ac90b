import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_LENGTH } from '@/domain/common/limits';
import { useOnline } from '@/hooks/useOnline';
import type { RequestFormState } from '@/hooks/useRequestForm';
import { EarlierSubmission } from './EarlierSubmission';
import { OfflineNotice } from './OfflineNotice';

export function ReasonField(props: Partial<TextFieldProps>): ReactElement {
  return <TextField label="Reason" required multiline maxLength={MAX_LENGTH.note} {...props} />;
}

export function FormButtons({ form, offersDraft }: { form: RequestFormState; offersDraft: boolean }): ReactElement {
  const { failure, progress, saving, save } = form;
  const disabled = !useOnline() || saving !== null;
  const percent = Math.round((progress?.fraction ?? 0) * 100);
  if (form.earlier) return <EarlierSubmission request={form.earlier} />;
  return (
    <>
      <OfflineNotice />
      {failure && <Banner tone="bad" message={failure} />}
      {progress && (
        <Text
          role="progressbar"
          aria-label={`Uploading ${progress.name}`}
          aria-valuenow={percent}
          size="secondary"
          muted
          centered
        >
          Uploading {progress.name}: {percent}%
        </Text>
      )}
      <ButtonRow>
        {offersDraft && (
          <Button
            label="Save draft"
            variant="secondary"
            busy={saving === 'draft'}
            disabled={disabled}
            onPress={() => save('draft')}
          />
        )}
        <Button label="Submit" busy={saving === 'submit'} disabled={disabled} onPress={() => save('submit')} />
      </ButtonRow>
    </>
  );
}
