import { ATTACHMENT_MESSAGES } from '@/domain/requests/requestRules';
import type { EmployeeRequest, RequestInput } from '@/domain/requests/requests';
import type { Context } from '../../context';
import { newId } from '../../database/values';
import { conflict, invalid } from '../../errors';
import type { Actor } from '../auth/sessions';
import { openDays, type Ledger } from '../clock/ledger';
import { removeFiles } from '../common/files';
import { ownRequest } from './access';
import { checkFields, deleteDetail, insertDetail } from './details';
import { checkLeaveFits } from './leave';
import { retractSubmission, tellDeciders } from './notices';
import { checkPermissionFits } from './permissions';
import { describeRequest, loadRequest } from './views';
import { setFiles } from './waitingFiles';

interface Saving {
  /** The `clientId` of every file that the request is to have. Left out, its files stay. */
  files?: string[];
  submit?: boolean;
}

interface Outcome {
  request: EmployeeRequest;
  /** Stored files that no row names any more. */
  unused?: string[];
}

/** Runs a change to the actor's own requests under their lock. */
async function asOwner<Result extends Outcome>(
  context: Context,
  actor: Actor,
  job: (ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  const result = await context.store.write(async (tx) => job(await openDays(tx, actor.id, context.now())));
  await removeFiles(context, result.unused ?? []);
  return result;
}

async function withDraft(
  context: Context,
  actor: Actor,
  id: string,
  job: (ledger: Ledger, draft: EmployeeRequest) => Promise<Outcome>,
): Promise<EmployeeRequest> {
  const { request } = await asOwner(context, actor, async (ledger) =>
    job(ledger, await describeRequest(ledger.tx, actor, await ownRequest(ledger.tx, actor, id, 'draft'))),
  );
  return request;
}

async function submit(ledger: Ledger, actor: Actor, draft: EmployeeRequest): Promise<EmployeeRequest> {
  const { tx, now } = ledger;
  if (draft.kind === 'leave') await checkLeaveFits(ledger, draft);
  else if (draft.kind === 'permission') await checkPermissionFits(ledger, draft);
  else if (draft.attachments.length === 0) throw invalid({ attachments: ATTACHMENT_MESSAGES.reimbursement });
  await tx.updateTable('requests').set({ status: 'pending', submittedAt: now }).where('id', '=', draft.id).execute();
  await tellDeciders(tx, actor.company.id, draft.id);
  return loadRequest(tx, actor, draft.id);
}

async function save(ledger: Ledger, actor: Actor, id: string, input: RequestInput, saving: Saving): Promise<Outcome> {
  const { tx } = ledger;
  await checkFields(ledger, input);
  if (input.kind === 'permission' && saving.files?.length) throw invalid({ files: ATTACHMENT_MESSAGES.permission });
  await deleteDetail(tx, { id, kind: input.kind });
  await insertDetail(ledger, id, input);
  const unused = saving.files && (await setFiles(tx, actor.id, id, saving.files));
  const draft = await loadRequest(tx, actor, id);
  return { request: saving.submit ? await submit(ledger, actor, draft) : draft, unused };
}

/** A `clientId` that is sent again names the same request: still a draft, it takes the new fields; otherwise it stands. */
export function createRequest(
  context: Context,
  actor: Actor,
  input: RequestInput,
  { clientId = newId(), ...saving }: Saving & { clientId?: string },
): Promise<{ request: EmployeeRequest; repeated: boolean }> {
  return asOwner(context, actor, async (ledger) => {
    const { tx, now } = ledger;
    const key = { employeeId: actor.id, clientId };
    const earlier = await tx
      .selectFrom('requests')
      .selectAll()
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (earlier && earlier.kind !== input.kind) throw conflict(`This clientId belongs to a ${earlier.kind} request.`);
    if (earlier && earlier.status !== 'draft')
      return { request: await loadRequest(tx, actor, earlier.id), repeated: true };

    const id = earlier?.id ?? newId();
    if (!earlier) {
      await tx
        .insertInto('requests')
        .values({ id, ...key, companyId: actor.company.id, kind: input.kind, status: 'draft', createdAt: now })
        .execute();
    }
    return { ...(await save(ledger, actor, id, input, saving)), repeated: !!earlier };
  });
}

export function editDraft(
  context: Context,
  actor: Actor,
  id: string,
  edit: (draft: RequestInput) => RequestInput,
  saving: Saving,
): Promise<EmployeeRequest> {
  return withDraft(context, actor, id, (ledger, draft) => save(ledger, actor, draft.id, edit(draft), saving));
}

export function submitDraft(context: Context, actor: Actor, id: string): Promise<EmployeeRequest> {
  return withDraft(context, actor, id, async (ledger, draft) => {
    await checkFields(ledger, draft);
    return { request: await submit(ledger, actor, draft) };
  });
}

export function deleteDraft(context: Context, actor: Actor, id: string): Promise<EmployeeRequest> {
  return withDraft(context, actor, id, async ({ tx }, draft) => {
    const unused = await setFiles(tx, actor.id, draft.id, []);
    await deleteDetail(tx, draft);
    await tx.deleteFrom('requests').where('id', '=', draft.id).execute();
    return { request: draft, unused };
  });
}

export async function cancelRequest(context: Context, actor: Actor, id: string): Promise<EmployeeRequest> {
  const { request } = await asOwner(context, actor, async ({ tx, now }) => {
    const pending = await ownRequest(tx, actor, id, 'pending');
    await tx.updateTable('requests').set({ status: 'cancelled', closedAt: now }).where('id', '=', pending.id).execute();
    await retractSubmission(tx, pending.companyId, pending.id);
    return { request: await loadRequest(tx, actor, pending.id) };
  });
  return request;
}
