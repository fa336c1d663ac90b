import * as fields from '@/domain/contract/fields';
import { requestInput } from '@/domain/contract/requests';
import type { Context } from '../context';
import { required } from '../middleware/upload';
import { addAttachment, readableAttachment, removeAttachment } from '../services/requests/attachments';
import { decideRequest } from '../services/requests/decisions';
import { cancelRequest, createRequest, deleteDraft, editDraft, submitDraft } from '../services/requests/lifecycle';
import {
  countRequests,
  listApprovals,
  listOwnRequests,
  listWithoutApprover,
  showRequest,
} from '../services/requests/lists';
import { parse } from './parse';
import { createdOnce, storedFile } from './replies';
import type { Handlers } from './serve';

const wholeRequest = requestInput(fields);

export function requestRoutes(context: Context): Handlers<'requests'> {
  const db = context.store.read;
  return {
    list: ({ actor, input }) => listOwnRequests(db, actor, input),
    approvals: ({ actor, input }) => listApprovals(db, actor, input),
    listForHr: ({ actor, input }) => listWithoutApprover(db, actor, input),
    counts: ({ actor }) => countRequests(db, actor),
    get: ({ actor, input }) => showRequest(db, actor, input.id),
    async create({ actor, input: { submit, clientId, ...input } }) {
      const { saved, repeated } = await createRequest(context, actor, input, { submit, clientId });
      return createdOnce(saved, !repeated);
    },
    edit: ({ actor, input: { id, ...changes } }) =>
      editDraft(context, actor, id, (draft) => parse(wholeRequest, { ...draft, currency: undefined, ...changes })),
    remove: ({ actor, input }) => deleteDraft(context, actor, input.id),
    submit: ({ actor, input }) => submitDraft(context, actor, input.id),
    cancel: ({ actor, input }) => cancelRequest(context, actor, input.id),
    decide: ({ actor, input }) => decideRequest(context, actor, input.id, input),
    async attach({ actor, input, upload }) {
      const { attachment, repeated } = await addAttachment(context, actor, input, required(upload));
      return createdOnce(attachment, !repeated);
    },
    async attachment({ actor, input }) {
      const { name, storagePath } = await readableAttachment(db, actor, input.id);
      return storedFile(context, storagePath, name);
    },
    detach: ({ actor, input }) => removeAttachment(context, actor, input.id),
  };
}
