import { useEffect, useState, type ReactElement } from 'react';
import { plural } from '@/domain/common/format';
import type { SignInCode } from '@/domain/people/people';
import { Button, Notice, PageHeader, Pager, UnsavedGuard } from '../../ui';
import { CopyButton } from '../../ui/CopyButton';
import { BACK_TO_EMPLOYEES } from './EmployeePage';
import { Slip } from './Slip';

/** Fifty sheets, which a browser lays out and prints without a long wait. */
const SLIPS_PER_RUN = 400;

const UNPRINTED = {
  title: 'Leave without printing?',
  text: 'These slips are shown only now. You would have to make new ones.',
  keepLabel: 'Stay',
};

export function SlipSheets({ slips, onDone }: { slips: SignInCode[]; onDone(): void }): ReactElement {
  const [run, setRun] = useState(0);
  const [printed, setPrinted] = useState(new Set<number>());
  useEffect(() => {
    const note = (): void => setPrinted((runs) => new Set(runs).add(run));
    window.addEventListener('afterprint', note);
    return () => window.removeEventListener('afterprint', note);
  }, [run]);

  const [runs, first] = [Math.ceil(slips.length / SLIPS_PER_RUN), run * SLIPS_PER_RUN];
  const shown = slips.slice(first, first + SLIPS_PER_RUN);
  // Each line starts with fixed text, so that no name can become a formula when pasted into a spreadsheet.
  const lines = slips.map(({ code, fullName, signInName }) => `Sign-in code for ${fullName} (${signInName}): ${code}`);
  const turnTo = (next: number): (() => void) | undefined =>
    next >= 0 && next < runs ? () => setRun(next) : undefined;
  return (
    <>
      <PageHeader title={plural(slips.length, 'sign-in slip')} back={BACK_TO_EMPLOYEES}>
        {printed.size === runs && <Button onClick={onDone}>Make more</Button>}
        <CopyButton label="Copy codes" text={lines.join('\n')} />
        <Button variant="primary" icon="print-outline" onClick={() => print()}>
          {runs > 1 ? `Print ${first + 1} to ${first + shown.length}` : 'Print'}
        </Button>
      </PageHeader>
      <Notice>
        They are shown only now, and print eight to a sheet. Hand each to its owner alone: whoever has a slip can set
        that person’s password.
      </Notice>
      <Pager list={{ pageNumber: run + 1, previous: turnTo(run - 1), next: turnTo(run + 1) }} />
      <div className="slips">
        {shown.map((slip) => (
          <Slip key={slip.employeeId} slip={slip} />
        ))}
      </div>
      <UnsavedGuard when={printed.size < runs} wording={UNPRINTED} />
    </>
  );
}
