import type { ReactElement } from 'react';
import {
  columnLabels,
  MAX_IMPORT_MB,
  MAX_IMPORT_ROWS,
  OPTIONAL_COLUMNS,
  REQUIRED_COLUMNS,
} from '@/domain/import/employeeFile';
import { api } from '../../api/client';
import { Button, Card, Field, Loaded, Notice, PageHeader, ProgressBar } from '../../ui';
import { ColumnMatcher } from './ColumnMatcher';
import { FileDownloads } from './FileDownloads';
import { ImportPreview } from './ImportPreview';
import { ImportProblems } from './ImportProblems';
import { ReadingQuestions } from './ReadingQuestions';
import { useImport, type Import } from './useImport';

function Progress({ storing, sent }: NonNullable<Import['progress']>): ReactElement {
  if (sent < 1) return <ProgressBar label="Sending the file…" fraction={sent} />;
  return <ProgressBar label={storing ? 'Saving the employees…' : 'Checking every row…'} />;
}

function Outcome({ job }: { job: Import }): ReactElement | undefined {
  const { progress, matching, problem, result, answers } = job;
  if (progress) return <Progress {...progress} />;
  if (matching) {
    return (
      <>
        {problem?.code === 'unmatched_columns' && (
          <Notice tone={answers.columns ? 'bad' : 'info'}>{problem.message}</Notice>
        )}
        <Loaded query={matching}>
          {({ headings, ...suggested }) => (
            <ColumnMatcher headings={headings} initial={{ ...suggested, ...answers }} onDone={job.answer} />
          )}
        </Loaded>
      </>
    );
  }
  if (problem) return <ImportProblems problem={problem} onRetry={job.retry} />;
  return result && <ImportPreview result={result} onConfirm={job.confirm} />;
}

export function ImportPage(): ReactElement {
  const job = useImport();
  const canMatch = !job.matching && (job.result?.preview || (job.problem?.fields && !job.problem.fields.file));
  return (
    <>
      <PageHeader
        title="Import and export"
        description="Add or update many employees at once. Nothing is saved until you have seen the preview."
        back={{ to: '/employees', label: 'Employees' }}
      />
      <Card
        title={job.fileName ?? 'Import a file'}
        icon="cloud-upload-outline"
        actions={canMatch && <Button onClick={job.match}>Match columns</Button>}
      >
        <Field
          label="Employee file"
          hint={`CSV or XLSX with any headings, up to ${MAX_IMPORT_MB} MB and ${MAX_IMPORT_ROWS.toLocaleString('en')} employees.`}
        >
          {(control) => (
            <input
              {...control}
              type="file"
              accept=".csv,.tsv,.txt,.xlsx"
              disabled={job.progress?.storing}
              // Without this, choosing the same file again after mending it would do nothing.
              onClick={(event) => (event.currentTarget.value = '')}
              onChange={({ target: { files } }) => files?.[0] && job.choose(files[0])}
            />
          )}
        </Field>
        <ReadingQuestions job={job} />
        <div className="stack" aria-live="polite">
          <Outcome job={job} />
        </div>
      </Card>
      <div className="columns">
        <Card title="No file yet? Start from the template" icon="document-outline">
          <p className="muted">
            Required: {columnLabels(REQUIRED_COLUMNS)}. Optional: {columnLabels(OPTIONAL_COLUMNS)}. Give a manager by
            number, email or name, write Yes or No under Approver, and put semicolons between locations.
          </p>
          <FileDownloads call={api.staffFile.template} input={{}} fileName="employee-template" label="Template as" />
        </Card>
        <Card title="Or from your employees" icon="people-outline">
          <p className="muted">
            Edit the export and import it again: a known employee number updates that person. An empty optional cell
            clears its value, and a column that you leave out changes nothing. XLSX keeps leading zeros best.
          </p>
          <FileDownloads call={api.staffFile.export} input={{}} fileName="employees" label="Export as" />
        </Card>
      </div>
    </>
  );
}
