import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { formatDate, formatZone } from '@/domain/common/format';
import type { IsoDate } from '@/domain/common/time';
import type { EventRemedy } from '@/domain/team/review';
import { asSeen, refOf, type CorrectionInput, type DayPreview, type DayRef } from '@/domain/team/team';
import { blankEvent, CLOCK_KINDS, missingKinds, placeEvents } from '@/domain/team/typedEvents';
import { api, problemOf } from '../../api/client';
import { useForm, type FormControl } from '../../hooks/useForm';
import { useResource } from '../../hooks/useResource';
import { Checkbox, FormDialog, Notice, SelectField, TextField } from '../../ui';
import { BeforeAndAfter } from './BeforeAndAfter';
import { ReviewText } from './ReviewText';
import { useSeenDay, type DayDialogProps } from './useSeenDay';

type Preview = UseQueryResult<DayPreview>;

function usePreview(day: DayRef, correction: CorrectionInput | undefined): Preview {
  const options = { enabled: correction !== undefined, gcTime: 0 };
  return useResource(api.team.previewCorrection, { ...refOf(day), ...correction }, options);
}

/** Nothing is saved before its result has been shown. Until then, the button asks for that result again. */
function afterPreview(form: FormControl, preview: Preview): FormControl {
  if (!preview.isLoading && !preview.isError) return form;
  return { ...form, busy: form.busy || preview.isFetching, submit: () => void preview.refetch() };
}

function Result({ preview: { data, error }, date }: { preview: Preview; date: IsoDate }): ReactElement | undefined {
  return error ? (
    <Notice tone="bad">{problemOf(error).message}</Notice>
  ) : (
    data && <BeforeAndAfter {...data} date={date} />
  );
}

export function AddEventDialog({ day: opened, onClose }: DayDialogProps): ReactElement {
  const { day, catchUp } = useSeenDay(opened);
  const form = useForm({
    initial: { ...blankEvent(missingKinds(day)[0] ?? 'in'), reason: '' },
    submit: ({ reason, ...typed }) =>
      api.team.correct({ ...asSeen(day), ...placeEvents(day, [typed]).change.add[0], reason }).catch(catchUp),
    success: 'Event added',
    onDone: onClose,
  });
  const { placed, change } = placeEvents(day, [form.values]);
  const preview = usePreview(day, change.add[0]);
  const wrongTime = preview.error ? problemOf(preview.error).fields?.at : undefined;
  const time = form.field('time');
  return (
    <FormDialog
      title={`Add to ${formatDate(day.date, 'long')}`}
      form={afterPreview(form, preview)}
      submitLabel="Add"
      onClose={onClose}
    >
      <div className="columns">
        <SelectField label="Event" options={CLOCK_KINDS} {...form.field('kind')} />
        <TextField
          label="Time"
          type="time"
          required
          hint={`${formatZone(day.schedule.timezone)} time`}
          {...time}
          error={wrongTime ?? time.error}
        />
      </div>
      {placed[0]?.otherDates.map(({ date, label }) => (
        <Checkbox
          key={date}
          label={label}
          value={placed[0]?.date === date}
          onChange={(ticked) => form.set({ date: ticked ? date : day.date })}
        />
      ))}
      {!wrongTime && <Result preview={preview} date={day.date} />}
      <ReviewText label="Reason" {...form.field('reason')} />
    </FormDialog>
  );
}

export function RemedyDialog({ day: opened, remedy, onClose }: DayDialogProps & { remedy: EventRemedy }): ReactElement {
  const { day, catchUp } = useSeenDay(opened);
  const form = useForm({
    initial: { reason: '' },
    submit: ({ reason }) => api.team.correct({ ...asSeen(day), ...remedy.correction, reason }).catch(catchUp),
    success: remedy.done,
    onDone: onClose,
  });
  const preview = usePreview(day, remedy.correction);
  return (
    <FormDialog
      title={remedy.title}
      form={afterPreview(form, preview)}
      submitLabel={remedy.verb}
      danger={remedy.verb === 'Void'}
      onClose={onClose}
    >
      <p>{remedy.effect}</p>
      <Result preview={preview} date={day.date} />
      <ReviewText label="Reason" {...form.field('reason')} />
    </FormDialog>
  );
}
