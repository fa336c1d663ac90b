import { useState, type ReactElement } from 'react';
import { Navigate, useParams } from 'react-router';
import { formatZone } from '@/domain/common/format';
import { MAX_GRACE_MINUTES, MAX_LENGTH } from '@/domain/common/limits';
import { isIsoDate, mondayOf } from '@/domain/common/time';
import { cycleProblem, dayProblems, MAX_CYCLE_DAYS } from '@/domain/schedule/patternRules';
import type { WorkPattern } from '@/domain/schedule/patterns';
import { dayName } from '@/domain/schedule/patternWording';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useMe, useToday } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { NotFoundPage } from '../../shell/ErrorPages';
import { Button, Card, Checkbox, Form, Loaded, PageHeader, TextField, UnsavedGuard } from '../../ui';
import { ZoneField } from '../company/ZoneField';
import { DayRows } from './DayRows';
import { fromDraft, toDraft } from './draft';
import { PatternCalendar } from './PatternCalendar';
import './patterns.css';

export function PatternPage(): ReactElement {
  const { id } = useParams();
  return (
    <Loaded query={useResource(api.schedule.patterns, undefined)}>
      {({ items }) => {
        const pattern = items.find((item) => item.id === id);
        return pattern ? <PatternEditor key={id} pattern={pattern} /> : <NotFoundPage />;
      }}
    </Loaded>
  );
}

export function PatternEditor({ pattern }: { pattern?: WorkPattern }): ReactElement {
  const [{ company }, today] = [useMe(), useToday()];
  const [saved, setSaved] = useState(false);
  const form = useForm({
    initial: toDraft(pattern, company, today),
    validate: (draft) => ({ days: cycleProblem(fromDraft(draft).days) }),
    submit: (draft) =>
      pattern
        ? api.schedule.updatePattern({ id: pattern.id, ...fromDraft(draft) })
        : api.schedule.addPattern(fromDraft(draft)),
    success: 'Work pattern saved',
    onDone: () => setSaved(true),
  });
  if (saved) return <Navigate to="/patterns" replace />;

  const { rotation } = form.values;
  const { days } = fromDraft(form.values);
  const firstDate = isIsoDate(form.values.firstDate) ? form.values.firstDate : mondayOf(today);
  const labels = days.map((_, index) => dayName({ days, firstDate }, index));
  const errors = dayProblems(days);

  return (
    <>
      <PageHeader
        title={pattern?.name ?? 'New work pattern'}
        description={
          pattern && 'Changes apply from today. Earlier days, and any day already clocked, stay as they were.'
        }
        back={{ to: '/patterns', label: 'Work patterns' }}
      />
      <Form form={form} submitLabel="Save pattern">
        <div className="pattern-editor">
          <Card title="Days and times" icon="time-outline">
            <TextField
              label="Name"
              required
              placeholder="Night shift"
              maxLength={MAX_LENGTH.name}
              {...form.field('name')}
            />
            {rotation && (
              <div className="columns">
                <TextField
                  label="Days in the cycle"
                  type="number"
                  min={1}
                  max={MAX_CYCLE_DAYS}
                  required
                  hint="Four on and four off is 8."
                  {...form.field('cycleDays')}
                />
                <TextField label="Day 1 falls on" type="date" required {...form.field('firstDate')} />
              </div>
            )}
            <div>
              <DayRows labels={labels} errors={errors} {...form.field('days')} />
              <div className="remark error" role="alert">
                {!errors.some(Boolean) && form.field('days').error}
              </div>
            </div>
            <div className="row">
              <Button
                variant="plain"
                icon="repeat"
                onClick={() => form.set({ rotation: !rotation, firstDate: rotation ? mondayOf(firstDate) : firstDate })}
              >
                {rotation ? 'Repeat every week' : 'Not every week? Make it a rotation'}
              </Button>
            </div>
          </Card>
          <div className="stack">
            <PatternCalendar cycle={{ days, firstDate }} patternId={pattern?.id ?? ''} />
          </div>
        </div>
        <Card title="Where it differs from the company" icon="options-outline">
          <div className="columns">
            <ZoneField
              none={`The company’s (${formatZone(company.timezone)})`}
              hint="For a branch on another clock."
              {...form.field('timezone')}
            />
            <TextField
              label="Grace in minutes"
              type="number"
              min={0}
              max={MAX_GRACE_MINUTES}
              hint={`Empty for the company’s ${company.graceMinutes}.`}
              {...form.field('graceMinutes')}
            />
          </div>
          <Checkbox
            label="Days vary"
            hint="For people who work only some of these days. An empty day is not “No record”, and brings no reminder."
            {...form.field('daysVary')}
          />
        </Card>
        <UnsavedGuard when={form.dirty} />
      </Form>
    </>
  );
}
