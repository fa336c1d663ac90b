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
import { setFiles } from './waitingFiles';

interface Saving {
  /** The `clientId` of every file that the request is to have. Left out, its files stay. */
  files?: string[];
  submit?: boolean;
}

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

/** What follows the saving of a draft's fields. `unused` lists the files to remove after the commit. */
async function finishSaving(
  context: Context,
  tx: Db,
  actor: Actor,
  draft: EmployeeRequest,
  saving: Saving,
): Promise<{ saved: EmployeeRequest; unused: string[] }> {
  const unused = saving.files ? await setFiles(tx, draft, saving.files) : [];
  const whole = saving.files ? await loadRequest(tx, actor, draft.id) : draft;
  return { saved: saving.submit ? await submit(context, tx, actor, whole) : whole, unused };
}

/** A `clientId` that is sent again names the same request: still a draft, it takes the new fields; otherwise it stands. */
export async function createRequest(
  context: Context,
  actor: Actor,
  input: RequestInput,
  { clientId = newId(), ...saving }: Saving & { clientId?: string },
): Promise<{ saved: EmployeeRequest; repeated: boolean }> {
  const { unused, ...result } = await context.store.write(async (tx) => {
    await lockEmployee(tx, actor.id);
    const key = { employeeId: actor.id, clientId };
    const earlier = await tx
      .selectFrom('requests')
      .selectAll()
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (earlier && earlier.kind !== input.kind) throw conflict(`This clientId belongs to a ${earlier.kind} request.`);
    if (earlier && earlier.status !== 'draft')
      return { saved: await loadRequest(tx, actor, earlier.id), unused: [], repeated: true };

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
    return { ...(await finishSaving(context, tx, actor, draft, saving)), repeated: !!earlier };
  });
  await removeFiles(context, unused);
  return result;
}

function withDraft<Result>(
  { store }: Context,
  actor: Actor,
  id: string,
  job: (tx: Db, draft: EmployeeRequest) => Promise<Result>,
): Promise<Result> {
  return store.write(async (tx) =>
    job(tx, await describeRequest(tx, actor, await lockOwnRequest(tx, actor, id, 'draft'))),
  );
}

export async function editDraft(
  context: Context,
  actor: Actor,
  id: string,
  edit: (draft: RequestInput) => RequestInput,
  saving: Saving,
): Promise<EmployeeRequest> {
  const { saved, unused } = await withDraft(context, actor, id, async (tx, draft) =>
    finishSaving(context, tx, actor, await saveDetail(context, tx, actor, draft.id, edit(draft)), saving),
  );
  await removeFiles(context, unused);
  return saved;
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
