import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { plural } from '@/domain/common/format';
import { routineDays } from '@/domain/team/accepting';
import { FLAGGED_PER_PAGE, flagOptions, groupByPerson, isFiltered } from '@/domain/team/flaggedList';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import {
  Button,
  EmployeePicker,
  EmptyState,
  Loaded,
  Notice,
  PageHeader,
  Pager,
  SelectField,
  TextField,
} from '../../ui';
import { AcceptDaysDialog } from './AcceptDialogs';
import { OWN_DAYS_ADVICE } from './NotOwnDays';
import { OutageDialog } from './OutageDialog';
import { PersonFlags } from './PersonFlags';
import { useFlagFilter } from './useFlagFilter';
import './days.css';

/** It holds what is typed itself, since a date input starts again if its value lags behind the keys. */
function DateFilter({ label, name }: { label: string; name: 'from' | 'to' }): ReactElement {
  const { filter, change } = useFlagFilter();
  const [typed, setTyped] = useState(filter[name] ?? '');
  function onChange(date: string): void {
    setTyped(date);
    change({ [name]: date });
  }
  return <TextField label={label} type="date" value={typed} onChange={onChange} />;
}

export function FlaggedDaysPage(): ReactElement {
  const navigate = useNavigate();
  const { employee } = useMe();
  const { filter, change } = useFlagFilter();
  const list = usePagedList(api.team.flagged, { scope: 'company', ...filter, limit: FLAGGED_PER_PAGE });
  // A dialog keeps the days as they stood when it opened, and stays when they leave the list.
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const onClose = (): void => setDialog(null);
  const { items = [], total = 0, byFlag = {}, ownDays = 0 } = list.query.data ?? {};
  const routine = routineDays(items).length;

  const empty = isFiltered(filter) ? (
    <EmptyState icon="funnel-outline" title="No day matches" text="Choose another flag or other dates." />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      title={ownDays > 0 ? 'Nothing for you to review' : 'Nothing to review'}
      text="To correct a day that has no flag, look up the person above."
    />
  );
  return (
    <>
      <PageHeader
        title="Flagged days"
        description={total ? `${plural(total, 'day')} to review. Managers see their own team's in the app.` : undefined}
      >
        <EmployeePicker
          label="Open anyone's days"
          includeInactive
          excludeId={employee.id}
          value={null}
          onChange={(person) => navigate(`/days/${person?.id}`)}
        />
      </PageHeader>
      {ownDays > 0 && (
        <Notice>
          Waiting for someone else: {plural(ownDays, 'day')} of your own. {OWN_DAYS_ADVICE}
        </Notice>
      )}
      <div className="row flag-filters">
        <SelectField
          label="Flag"
          options={flagOptions(byFlag, filter.flag)}
          value={filter.flag ?? 'any'}
          onChange={(flag) => change({ flag: flag === 'any' ? '' : flag })}
        />
        <DateFilter label="From" name="from" />
        <DateFilter label="To" name="to" />
        <div className="row end" inert={list.query.isPlaceholderData}>
          {byFlag.late !== undefined && (
            <Button icon="time-outline" onClick={() => setDialog(<OutageDialog {...filter} onClose={onClose} />)}>
              Excuse on-time taps
            </Button>
          )}
          {routine > 0 && (
            <Button
              variant="primary"
              icon="checkmark-done"
              onClick={() => setDialog(<AcceptDaysDialog days={items} onClose={onClose} />)}
            >
              Accept {plural(routine, 'day')}
            </Button>
          )}
        </div>
      </div>
      <Loaded query={list.query}>
        {() =>
          items.length === 0
            ? empty
            : groupByPerson(items).map((group) => (
                <PersonFlags key={group.employee.id} {...group} setDialog={setDialog} />
              ))
        }
      </Loaded>
      <Pager list={list} />
      {dialog}
    </>
  );
}
