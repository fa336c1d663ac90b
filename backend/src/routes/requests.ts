import type { Router } from 'express';
import { z } from 'zod';
import { MAX_LENGTH } from '@/domain/common/limits';
import {
  CATEGORIES,
  REQUEST_KINDS,
  type Category,
  type RequestInput,
  type RequestKind,
} from '@/domain/requests/requests';
import type { Context } from '../context';
import { actorOf } from '../middleware/session';
import { decideRequest } from '../services/requests/decisions';
import { cancelRequest, createRequest, deleteDraft, editDraft, submitDraft } from '../services/requests/lifecycle';
import {
  countRequests,
  listApprovals,
  listOwnRequests,
  listWithoutApprover,
  showRequest,
} from '../services/requests/lists';
import { attachmentRoutes } from './attachments';
import { currency, date, id, note, paging, parse, text, timeOfDay } from './fields';

const kind = z.enum(REQUEST_KINDS);
const reason = text(MAX_LENGTH.note);
const half = z.boolean().default(false);
const amount = z.preprocess((value) => (typeof value === 'number' ? String(value) : value), z.string());
const category = z.enum(Object.keys(CATEGORIES) as Category[]);

const DETAILS = {
  leave: z.object({ leaveTypeId: id, startDate: date, endDate: date, startHalf: half, endHalf: half, reason }),
  permission: z.object({ date, fromTime: timeOfDay, toTime: timeOfDay, reason }),
  reimbursement: z.object({ category, expenseDate: date, amount, currency: currency.optional(), description: reason }),
};

const creation = z.object({ kind, submit: z.boolean().optional(), clientId: id.optional() });
const listQuery = paging.extend({ kind: kind.optional() });
const decision = z.object({ decision: z.enum(['approved', 'rejected']), reason: note });

function parseInput(ofKind: RequestKind, body: unknown): RequestInput {
  return { kind: ofKind, ...parse(DETAILS[ofKind], body) } as RequestInput;
}

export function requestRoutes(api: Router, context: Context): void {
  const db = context.store.read;
  const lists = { '/requests': listOwnRequests, '/approvals': listApprovals, '/admin/requests': listWithoutApprover };
  for (const [path, list] of Object.entries(lists)) {
    api.get(path, async (request, response) => {
      response.json(await list(db, actorOf(response), parse(listQuery, request.query)));
    });
  }

  api.get('/requests/counts', async (_request, response) => {
    response.json(await countRequests(db, actorOf(response)));
  });

  api.get('/requests/:id', async (request, response) => {
    response.json(await showRequest(db, actorOf(response), request.params.id));
  });

  api.post('/requests', async (request, response) => {
    const options = parse(creation, request.body);
    const input = parseInput(options.kind, request.body);
    const { saved, repeated } = await createRequest(context, actorOf(response), input, options);
    response.status(repeated ? 200 : 201).json(saved);
  });

  api.put('/requests/:id', async (request, response) => {
    const changes = parse(z.looseObject({}), request.body);
    const edit = (draft: RequestInput): RequestInput =>
      parseInput(draft.kind, { ...draft, currency: undefined, ...changes });
    response.json(await editDraft(context, actorOf(response), request.params.id, edit));
  });

  api.delete('/requests/:id', async (request, response) => {
    response.json(await deleteDraft(context, actorOf(response), request.params.id));
  });

  api.post('/requests/:id/submit', async (request, response) => {
    response.json(await submitDraft(context, actorOf(response), request.params.id));
  });

  api.post('/requests/:id/cancel', async (request, response) => {
    response.json(await cancelRequest(context, actorOf(response), request.params.id));
  });

  api.post('/requests/:id/decide', async (request, response) => {
    response.json(await decideRequest(context, actorOf(response), request.params.id, parse(decision, request.body)));
  });

  attachmentRoutes(api, context);
}
