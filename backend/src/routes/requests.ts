import * as fields from '@/domain/contract/fields';
import { requestInput } from '@/domain/contract/requestInputs';
import type { Context } from '../context';
import { required } from '../middleware/upload';
import { addAttachment, readableAttachment, removeAttachment } from '../services/requests/attachments';
import { listByState } from '../services/requests/byState';
import { decideRequest } from '../services/requests/decisions';
import { writeRequests } from '../services/requests/exportRequests';
import { cancelRequest, createRequest, deleteDraft, editDraft, submitDraft } from '../services/requests/lifecycle';
import {
  countRequests,
  listApprovals,
  listOwnRequests,
  listWithoutApprover,
  showRequest,
} from '../services/requests/lists';
import { returnDays } from '../services/requests/returnDays';
import { addWaitingFile } from '../services/requests/waitingFiles';
import { parse } from './parse';
import { createdOnce, download, storedFile } from './replies';
import type { Handlers } from './serve';

const wholeRequest = requestInput(fields);

export function requestRoutes(context: Context): Handlers<'requests'> {
  const db = context.store.read;
  return {
    list: ({ actor, input }) => listOwnRequests(db, actor, input),
    approvals: ({ actor, input }) =>
      input.status === 'pending'
        ? listApprovals(db, actor, input)
        : listByState(db, actor, { ...input, ownDecisions: true }),
    listForHr: ({ actor, input: { status, ...filter } }) =>
      status ? listByState(db, actor, { status, ...filter }) : listWithoutApprover(db, actor, filter),
    export: async ({ actor, input }) =>
      download(`${input.status}-requests.${input.format}`, (destination) =>
        writeRequests(destination, db, actor, input),
      ),
    counts: ({ actor }) => countRequests(db, actor),
    get: ({ actor, input }) => showRequest(db, actor, input.id),
    async create({ actor, input: { submit, files, clientId, ...input } }) {
      const { request, repeated } = await createRequest(context, actor, input, { submit, files, clientId });
      return createdOnce(request, !repeated);
    },
    edit({ actor, input: { id, submit, files, ...changes } }) {
      // A new amount is in the company's currency unless it says otherwise. An old one stays in its own.
      const whole = (draft: object): object => ({
        ...draft,
        ...(changes.amount && { currency: undefined }),
        ...changes,
      });
      return editDraft(context, actor, id, (draft) => parse(wholeRequest, whole(draft)), { submit, files });
    },
    remove: ({ actor, input }) => deleteDraft(context, actor, input.id),
    submit: ({ actor, input }) => submitDraft(context, actor, input.id),
    cancel: ({ actor, input }) => cancelRequest(context, actor, input.id),
    decide: ({ actor, input }) => decideRequest(context, actor, input.id, input),
    returnDays: ({ actor, input }) => returnDays(context, actor, input),
    async upload({ actor, input, upload }) {
      const { file, repeated } = await addWaitingFile(context, actor, input.clientId, required(upload));
      return createdOnce(file, !repeated);
    },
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
