import type { ReactElement } from 'react';
import { ENCODINGS, type DateOrder, type Encoding } from '@/domain/import/employeeFile';
import { SelectField } from '../../ui';
import type { Import } from './useImport';

const DATE_OPTIONS: { value: DateOrder | ''; label: string }[] = [
  { value: '', label: 'Choose…' },
  { value: 'day-first', label: 'Day first: 03/04 is 3 April' },
  { value: 'month-first', label: 'Month first: 03/04 is 4 March' },
];

const ENCODING_OPTIONS = [
  { value: '' as const, label: 'As detected' },
  ...(Object.keys(ENCODINGS) as Encoding[]).map((value) => ({ value, label: ENCODINGS[value] })),
];

/** Asks only what the file itself leaves open. */
export function ReadingQuestions({ job }: { job: Import }): ReactElement | null {
  const { answers, problem, result, progress } = job;
  const asksDates = answers.dateOrder ?? problem?.fields?.dateOrder;
  // A wrong guess can also be why a heading or a site's name is not found.
  const mayBeMisread = problem?.fields && !asksDates && !/\.xlsx$/i.test(job.fileName ?? '');
  const asksEncoding =
    answers.encoding ?? (result?.encodingGuessed || (mayBeMisread && /\P{ASCII}/u.test(problem.message)));
  if (progress?.storing || result?.preview === false || !(asksDates || asksEncoding)) return null;
  return (
    <div className="columns">
      {asksDates && (
        <SelectField
          label="Date order"
          options={DATE_OPTIONS}
          value={answers.dateOrder ?? ''}
          onChange={(order) => job.answer({ dateOrder: order || undefined })}
        />
      )}
      {asksEncoding && (
        <SelectField
          label="Alphabet of the file"
          hint="The file does not say. If any letters below look wrong, choose it here."
          options={ENCODING_OPTIONS}
          value={answers.encoding ?? ''}
          onChange={(encoding) => job.answer({ encoding: encoding || undefined })}
        />
      )}
    </div>
  );
}
