import type { NotificationContent, Subject } from '@/domain/notifications/notifications';
import type { RequestDetail } from '@/domain/requests/requests';
import { summaryOf, titleOf } from '@/domain/requests/requestText';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import { found } from '../../errors';
import { notify, notifyEach, retract } from '../notifications/notifications';
import { administratorsOf } from '../people/directory';
import { requestsOf, type RoutedRequest } from './access';
import { loadDetails } from './details';

type Described = RequestDetail & { id: string };
type Waiting = Pick<RoutedRequest, 'id' | 'kind' | 'employeeId' | 'fullName' | 'routedToId'>;

const about = (request: Described): Pick<NotificationContent, 'body' | 'targetId' | 'requestKind'> => ({
  body: `${titleOf(request)}, ${summaryOf(request)}`,
  targetId: request.id,
  requestKind: request.kind,
});

export async function tellOwner(
  tx: Db,
  companyId: string,
  request: Described & { employeeId: string },
  title: string,
): Promise<void> {
  await notify(tx, companyId, request.employeeId, { type: 'request_decided', title, ...about(request) });
}

const submission = (targetId: string): Subject => ({ type: 'request_submitted', targetId });

/** For a request that no longer waits for those who were told of it. */
export function retractSubmission(tx: Db, companyId: string, requestId: string): Promise<void> {
  return retract(tx, companyId, submission(requestId));
}

async function whoWasTold(tx: Db, requests: Waiting[]): Promise<Map<string, string[]>> {
  const told = new Map(requests.map(({ id }) => [id, [] as string[]]));
  const notices = await tx
    .selectFrom('notifications')
    .select(['targetId', 'audienceId'])
    .where('targetId', 'in', [...told.keys()])
    .where((eb) => eb.and({ type: 'request_submitted', withdrawn: 0 }))
    .execute();
  for (const { targetId, audienceId } of notices) told.get(targetId)?.push(audienceId);
  return told;
}

/**
 * Leaves a notice of each pending request, or of the one given, with exactly those who can now decide it. Call it last
 * in a transaction that changes anyone's manager, rights or status.
 */
export async function tellDeciders(tx: Db, companyId: string, requestId?: string): Promise<void> {
  const pending = await requestsOf(tx, companyId)
    .select(['id', 'kind', 'employeeId', 'fullName', 'routedToId'])
    .where((eb) => eb.and({ status: 'pending', id: requestId }))
    .execute();
  const administrators = pending.some((request) => !request.routedToId) ? await administratorsOf(tx, companyId) : [];

  for (const batch of inBatches(pending)) {
    const toldOf = await whoWasTold(tx, batch);
    const changes = batch.flatMap((request) => {
      const told = toldOf.get(request.id) ?? [];
      const deciders = request.routedToId
        ? [request.routedToId]
        : administrators.filter((id) => id !== request.employeeId);
      const hasMoved = told.some((id) => !deciders.includes(id));
      const toTell = deciders.filter((id) => hasMoved || !told.includes(id));
      return hasMoved || toTell.length > 0 ? { ...request, hasMoved, toTell } : [];
    });
    const details = await loadDetails(tx, changes);
    const notices = changes.flatMap(({ id, kind, fullName, toTell }) => {
      const { body, ...subject } = about({ id, ...found(details.get(id), 'Request') });
      const content = { ...subject, ...submission(id), title: `New ${kind} request`, body: `${fullName}: ${body}` };
      return toTell.map((audienceId) => ({ ...content, audienceId }));
    });
    await retract(
      tx,
      companyId,
      changes.flatMap(({ id, hasMoved }) => (hasMoved ? submission(id) : [])),
    );
    if (notices.length > 0) await notifyEach(tx, companyId, notices);
  }
}
