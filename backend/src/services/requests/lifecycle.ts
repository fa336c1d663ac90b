import { ATTACHMENT_MESSAGES } from '@/domain/requests/requestRules';
import type { EmployeeRequest, RequestInput } from '@/domain/requests/requests';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { conflict, invalid } from '../../errors';
import { lockEmployee } from '../clock/ledger';
import { removeFiles } from '../common/files';
import { todayOf, type Actor } from '../auth/sessions';
import { lockOwnRequest } from './access';
import { checkFields, deleteDetail, insertDetail } from './details';
import { checkLeaveFits } from './leave';
import { retractSubmission, tellDeciders } from './notices';
import { describeRequest, loadRequest } from './views';

async function saveDetail(
  context: Context,
  tx: Db,
  actor: Actor,
  id: string,
  input: RequestInput,
): Promise<EmployeeRequest> {
  await checkFields(tx, actor, input, todayOf(context, actor));
  await deleteDetail(tx, { id, kind: input.kind });
  await insertDetail(tx, actor, id, input);
  return loadRequest(tx, actor, id);
}

async function submit(context: Context, tx: Db, actor: Actor, draft: EmployeeRequest): Promise<EmployeeRequest> {
  if (draft.kind === 'leave') await checkLeaveFits(tx, actor, draft);
  if (draft.kind === 'reimbursement' && draft.attachments.length === 0) {
    throw invalid({ attachments: ATTACHMENT_MESSAGES.reimbursement });
  }
  await tx
    .updateTable('requests')
    .set({ status: 'pending', submittedAt: context.now() })
    .where('id', '=', draft.id)
    .execute();

  await tellDeciders(tx, actor.company.id, draft.id);
  return loadRequest(tx, actor, draft.id);
}

/** A `clientId` that is sent again names the same request: still a draft, it takes the new fields; otherwise it stands. */
export function createRequest(
  context: Context,
  actor: Actor,
  input: RequestInput,
  { clientId = newId(), submit: submitNow }: { clientId?: string; submit?: boolean },
): Promise<{ saved: EmployeeRequest; repeated: boolean }> {
  return context.store.write(async (tx) => {
    await lockEmployee(tx, actor.id);
    const key = { employeeId: actor.id, clientId };
    const earlier = await tx
      .selectFrom('requests')
      .selectAll()
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (earlier && earlier.kind !== input.kind) throw conflict(`This clientId belongs to a ${earlier.kind} request.`);
    if (earlier && earlier.status !== 'draft')
      return { saved: await loadRequest(tx, actor, earlier.id), repeated: true };

    const id = earlier?.id ?? newId();
    if (!earlier) {
      await tx
        .insertInto('requests')
        .values({
          id,
          ...key,
          companyId: actor.company.id,
          kind: input.kind,
          status: 'draft',
          createdAt: context.now(),
        })
        .execute();
    }
    const draft = await saveDetail(context, tx, actor, id, input);
    return { saved: submitNow ? await submit(context, tx, actor, draft) : draft, repeated: !!earlier };
  });
}

function withDraft(
  { store }: Context,
  actor: Actor,
  id: string,
  job: (tx: Db, draft: EmployeeRequest) => Promise<EmployeeRequest>,
): Promise<EmployeeRequest> {
  return store.write(async (tx) =>
    job(tx, await describeRequest(tx, actor, await lockOwnRequest(tx, actor, id, 'draft'))),
  );
}

export function editDraft(
  context: Context,
  actor: Actor,
  id: string,
  edit: (draft: RequestInput) => RequestInput,
): Promise<EmployeeRequest> {
  return withDraft(context, actor, id, (tx, draft) => saveDetail(context, tx, actor, draft.id, edit(draft)));
}

export function submitDraft(context: Context, actor: Actor, id: string): Promise<EmployeeRequest> {
  return withDraft(context, actor, id, async (tx, draft) => {
    await checkFields(tx, actor, draft, todayOf(context, actor));
    return submit(context, tx, actor, draft);
  });
}

export async function deleteDraft(context: Context, actor: Actor, id: string): Promise<EmployeeRequest> {
  const deleted = await withDraft(context, actor, id, async (tx, draft) => {
    await tx.deleteFrom('attachments').where('requestId', '=', draft.id).execute();
    await deleteDetail(tx, draft);
    await tx.deleteFrom('requests').where('id', '=', draft.id).execute();
    return draft;
  });
  await removeFiles(
    context,
    deleted.attachments.map(({ storagePath }) => storagePath),
  );
  return deleted;
}

export function cancelRequest({ store, now }: Context, actor: Actor, id: string): Promise<EmployeeRequest> {
  return store.write(async (tx) => {
    const request = await lockOwnRequest(tx, actor, id, 'pending');
    await tx
      .updateTable('requests')
      .set({ status: 'cancelled', closedAt: now() })
      .where('id', '=', request.id)
      .execute();
    await retractSubmission(tx, request.companyId, request.id);
    return loadRequest(tx, actor, request.id);
  });
}
