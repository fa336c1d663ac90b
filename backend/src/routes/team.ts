import type { Router } from 'express';
import { z } from 'zod';
import type { CorrectionInput } from '@/domain/clock/attendance';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { Context } from '../context';
import { invalid } from '../errors';
import { actorOf } from '../middleware/session';
import { correctDay } from '../services/team/corrections';
import { loadDays, monthSpan } from '../services/clock/days';
import { acceptAllDays, acceptDay, showDay } from '../services/team/reviews';
import { todayOf } from '../services/auth/sessions';
import { countFlagged, listFlagged, listMembers, reviewableMember } from '../services/team/team';
import { date, id, instant, month, note, paging, parse, search, text } from './fields';

const teamQuery = paging.extend({ scope: z.literal('company').optional(), employeeId: id.optional(), search });
const dayPath = z.object({ employeeId: z.string(), date });
const acceptance = z.object({ note, excuseLate: z.boolean().optional(), reviewKeys: z.array(z.string()).optional() });
const reason = text(MAX_LENGTH.note);
const addition = z.object({ reason, kind: z.enum(['in', 'out']), at: instant });
const voiding = z.object({ reason, voidEventId: id });

function parseCorrection(body: Record<string, unknown> | undefined): CorrectionInput {
  if (!body?.voidEventId) return parse(addition, body);
  if (body.kind || body.at) throw invalid({ voidEventId: 'A correction either adds an event or voids one.' });
  return parse(voiding, body);
}

export function teamRoutes(api: Router, context: Context): void {
  const db = context.store.read;

  api.get('/team/flags', async (request, response) => {
    response.json(await listFlagged(context, actorOf(response), parse(teamQuery, request.query)));
  });

  api.get('/team/flags/count', async (request, response) => {
    response.json(await countFlagged(context, actorOf(response), parse(teamQuery, request.query)));
  });

  api.get('/team/members', async (request, response) => {
    response.json(await listMembers(db, actorOf(response), parse(teamQuery, request.query)));
  });

  api.get('/team/:employeeId/attendance', async (request, response) => {
    const actor = actorOf(response);
    const employee = await reviewableMember(db, actor, request.params.employeeId);
    const span = monthSpan(employee.id, parse(z.object({ month }), request.query).month);
    response.json({ employee, days: await loadDays(db, span, todayOf(context, actor)) });
  });

  api.get('/team/:employeeId/days/:date', async (request, response) => {
    const path = parse(dayPath, request.params);
    response.json(await showDay(context, actorOf(response), path.employeeId, path.date));
  });

  api.post('/team/:employeeId/days/:date/accept', async (request, response) => {
    response.json(
      await acceptDay(context, actorOf(response), parse(dayPath, request.params), parse(acceptance, request.body)),
    );
  });

  api.post('/team/:employeeId/days/:date/corrections', async (request, response) => {
    const day = await correctDay(
      context,
      actorOf(response),
      parse(dayPath, request.params),
      parseCorrection(request.body),
    );
    response.status(201).json(day);
  });

  api.post('/team/:employeeId/accept-all', async (request, response) => {
    const input = parse(acceptance, request.body);
    response.json({ accepted: await acceptAllDays(context, actorOf(response), request.params.employeeId, input) });
  });
}
