import type { IsoMonth } from '@/domain/common/time';
import { monthRange, rangeProblem, timesheetFileName } from '@/domain/timesheet/ranges';
import type { DateRange } from '@/domain/timesheet/timesheet';
import type { Context } from '../context';
import { invalid } from '../errors';
import { previewClosing } from '../services/timesheet/closingPreview';
import { closeThrough, listClosings } from '../services/timesheet/closings';
import { writeTimesheet } from '../services/timesheet/files';
import { openTimesheet, timesheetPage } from '../services/timesheet/timesheet';
import { createdOnce, download, longJob } from './replies';
import type { Handlers } from './serve';

function rangeOf({ month, from, to }: Partial<DateRange> & { month?: IsoMonth }): DateRange {
  if (!month === !(from ?? to)) throw invalid({ month: 'Give either a month, or from and to.' });
  if (month) return monthRange(month);
  if (!from || !to) throw invalid({ [from ? 'to' : 'from']: 'Give both from and to.' });
  const problem = rangeProblem({ from, to });
  if (problem) throw invalid({ to: problem });
  return { from, to };
}

export const timesheetRoutes = (context: Context): Handlers<'timesheet'> => ({
  async get({ actor, input }) {
    const { format } = input;
    const sheet = await openTimesheet(context, actor.workplace, rangeOf(input), input);
    if (format === 'json') return timesheetPage(sheet, input);
    return download(`${timesheetFileName(sheet.range)}.${format}`, (to) => writeTimesheet(sheet, format, to));
  },
  closings: ({ actor, input }) => listClosings(context.store.read, actor.company.id, input),
  previewClosing: async ({ actor, input }) =>
    longJob((signal) => previewClosing(context, actor, input.through, signal)),
  async close({ actor, input }) {
    const { closing, isNew } = await closeThrough(context, actor, input);
    return createdOnce(closing, isNew);
  },
});
