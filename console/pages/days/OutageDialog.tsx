import type { ReactElement } from 'react';
import { plural } from '@/domain/common/format';
import { usableFilter } from '@/domain/team/flaggedList';
import type { FlagFilter } from '@/domain/team/team';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useResource } from '../../hooks/useResource';
import { FormDialog, Loaded, Notice, TextField, toast } from '../../ui';
import { ReviewText } from './ReviewText';

export function OutageDialog({ from = '', to = '', onClose }: FlagFilter & { onClose(): void }): ReactElement {
  const form = useForm({
    initial: { from, to, note: '' },
    submit: ({ note, ...dates }) => api.team.excuseOnTime({ scope: 'company', ...usableFilter(dates), note }),
    onDone({ excused }) {
      toast(`${plural(excused, 'late day')} excused`);
      onClose();
    },
  });
  const preview = useResource(api.team.excuseOnTime, { scope: 'company', ...usableFilter(form.values), preview: true });
  return (
    <FormDialog title="Excuse on-time taps" form={form} submitLabel="Excuse" onClose={onClose}>
      <p>
        This excuses everyone whose tap was on time but reached the server late, as in an outage. Their other flags stay
        on the list.
      </p>
      <div className="columns">
        <TextField label="First day" type="date" {...form.field('from')} />
        <TextField label="Last day" type="date" min={form.values.from} {...form.field('to')} />
      </div>
      <Loaded query={preview}>
        {({ excused }) => (
          <Notice tone={excused > 0 ? 'info' : 'warning'}>{plural(excused, 'late day')} will be excused.</Notice>
        )}
      </Loaded>
      <ReviewText label="Note" {...form.field('note')} />
    </FormDialog>
  );
}
