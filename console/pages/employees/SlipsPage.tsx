import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { plural } from '@/domain/common/format';
import type { SignInCode } from '@/domain/people/people';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useFilters } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Button, Card, Checkbox, ConfirmDialog, DepartmentFilter, Loaded, PageHeader, SiteFilter } from '../../ui';
import { BACK_TO_EMPLOYEES } from './EmployeePage';
import { FailedMailNotice } from './MailNotices';
import { AddressWarning } from './Slip';
import { SlipSheets } from './SlipSheets';

export function SlipsPage(): ReactElement {
  const [{ locationId, department, again }, filter] = useFilters({ locationId: '', department: '', again: '' });
  const who = { locationId: locationId || undefined, department: department || undefined, onlyNew: !again };
  const query = useResource(api.people.onboarding, who, { placeholderData: keepPreviousData });
  const { canMail } = useMe();
  const [slips, setSlips] = useState<SignInCode[]>([]);
  const [inviting, setInviting] = useState(false);
  const make = useAction(async () => setSlips((await api.people.issueFirstCodes(who)).items));
  if (slips.length > 0) return <SlipSheets slips={slips} onDone={() => setSlips([])} />;

  const listed = `/employees?${new URLSearchParams({ account: 'not_signed_in', locationId, department })}`;
  return (
    <>
      <PageHeader
        title="Sign-in slips"
        description="Each person scans their slip, chooses a password and can clock in. A slip works once, for 7 days."
        back={BACK_TO_EMPLOYEES}
      />
      <AddressWarning />
      <FailedMailNotice />
      <Card title="For whom" icon="people-outline">
        <div className="row">
          <SiteFilter value={locationId} onChange={(chosen) => filter({ locationId: chosen })} />
          <DepartmentFilter value={department} onChange={(chosen) => filter({ department: chosen })} />
        </div>
        <Checkbox
          label="Include people who already have a slip or an invitation"
          hint="What they were given before keeps working."
          value={Boolean(again)}
          onChange={(on) => filter({ again: on ? 'yes' : '' })}
        />
        <Loaded query={query}>
          {({ notSignedIn, chosen, chosenWithEmail }) => (
            <>
              <p role="status">
                {notSignedIn === 0 ? (
                  'Everyone here has signed in.'
                ) : (
                  <>
                    Not signed in yet: <Link to={listed}>{plural(notSignedIn, 'employee')}</Link>.
                    {chosen < notSignedIn && ` Already given a slip or an invitation: ${notSignedIn - chosen}.`}
                  </>
                )}
              </p>
              <div className="row">
                <Button
                  variant="primary"
                  icon="qr-code-outline"
                  disabled={chosen === 0}
                  busy={make.isPending}
                  onClick={() => make.mutate()}
                >
                  Make {plural(chosen, 'slip')}
                </Button>
                {canMail && (
                  <Button icon="mail-outline" disabled={chosenWithEmail === 0} onClick={() => setInviting(true)}>
                    Send {plural(chosenWithEmail, 'invitation')}
                  </Button>
                )}
              </div>
              {inviting && (
                <ConfirmDialog
                  title={`Send ${plural(chosenWithEmail, 'invitation')}?`}
                  confirmLabel="Send"
                  success="The invitations are on their way"
                  onConfirm={() => api.people.invite({ ...who, origin: window.location.origin })}
                  onClose={() => setInviting(false)}
                >
                  <p>
                    Each person gets their slip’s link by email.
                    {chosen > chosenWithEmail &&
                      ` Make slips for the ${plural(chosen - chosenWithEmail, 'employee')} with no email.`}
                  </p>
                </ConfirmDialog>
              )}
            </>
          )}
        </Loaded>
      </Card>
    </>
  );
}
