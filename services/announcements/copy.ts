import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { AnnouncementChanges, AnnouncementNews } from '@/domain/announcements/announcements';
import { forStorage, withAdded, withChanges, withMark, type Copy } from '@/domain/announcements/copy';
import { noticeKey } from '@/domain/notifications/notifications';
import { api } from '../api';
import { fetchHomePart } from '../home';
import { tray } from '../notifications/tray';
import { sendMarks, unsentMarks } from './readMarks';

export const announcementKeys = {
  copy: ['announcements', 'copy'],
  /** Calls that add to the copy, and keep nothing of their own. */
  lookups: ['announcements', 'lookup'],
};

export function dismissNotice(id: string): void {
  tray.dismiss(noticeKey({ type: 'announcement', targetId: id })).catch(() => undefined);
}

/** Keeps the one copy of a person's announcements, in their query cache, in step with the server. */
export class CopyKeeper {
  constructor(
    private readonly client: QueryClient,
    readonly employeeId: string,
  ) {}

  get copy(): Copy | undefined {
    return this.client.getQueryData(announcementKeys.copy);
  }

  get query(): UseQueryOptions<Copy> {
    return {
      queryKey: announcementKeys.copy,
      queryFn: ({ signal }) => this.synchronise(signal),
      refetchOnWindowFocus: 'always',
      // Unchanged rows keep their identity as it is, which comparing by index would lose when one is added on top.
      structuralSharing: false,
      meta: { essential: true, keep: forStorage },
    };
  }

  /** Changes the copy without making it look newer than it is. The marks that the server lacks always show on top. */
  async edit(change: (copy: Copy) => Copy = (copy) => copy): Promise<void> {
    const marks = await unsentMarks(this.employeeId);
    const { copy } = this;
    const query = this.client.getQueryCache().find({ queryKey: announcementKeys.copy });
    if (copy) query?.setState({ data: marks.reduce(withMark, change(copy)) });
  }

  /** An answer that a change overtook on its way is asked for again, or it could bring back what was withdrawn. */
  async add<Answer>(fetch: () => Promise<Answer>, merge: (copy: Copy, answer: Answer) => Copy): Promise<Answer> {
    for (;;) {
      const state = this.copy?.state;
      const answer = await fetch();
      await this.edit((copy) => (copy.state === state ? merge(copy, answer) : copy));
      if (this.copy?.state === state) return answer;
    }
  }

  /** Joins a refresh that is under way. */
  refresh(): Promise<void> {
    return this.client.refetchQueries({ queryKey: announcementKeys.copy }, { cancelRefetch: false });
  }

  /** Starts again from the latest. It mends whatever may be wrong with the copy, such as after a restored backup. */
  async reload(): Promise<void> {
    await this.edit((copy) => ({ ...copy, state: '' })).catch(() => undefined);
    await this.client.refetchQueries({ queryKey: announcementKeys.copy });
  }

  /** Calls the server only if the copy is behind and the news does not make up the difference. */
  async hear({ state, added }: AnnouncementNews): Promise<void> {
    if (this.client.isFetching({ queryKey: announcementKeys.copy })) await this.refresh();
    if (added) await this.edit((copy) => (copy.state === added.since ? withAdded(copy, state, added.items) : copy));
    if (this.copy?.state !== state) await this.refresh();
  }

  private async isCurrent(): Promise<boolean> {
    if (!this.copy?.state) return false;
    const [state, marks] = await Promise.all([fetchHomePart('announcementState'), unsentMarks(this.employeeId)]);
    return state === this.copy?.state && marks.length === 0;
  }

  private async synchronise(signal: AbortSignal): Promise<Copy> {
    if ((await this.isCurrent()) && this.copy) return this.copy;
    const [sending] = await Promise.allSettled([sendMarks(this.employeeId)]);
    const changes = await api.announcements.changes({ since: this.copy?.state }, { signal });
    const marks = await unsentMarks(this.employeeId);
    const copy = marks.reduce(withMark, withChanges(this.copy, changes));
    this.tidyAfter(changes);
    if (sending.status === 'fulfilled' || signal.aborted) return copy;
    // The news is shown all the same, and the failure brings another try.
    this.client.setQueryData(announcementKeys.copy, copy);
    throw sending.reason;
  }

  private tidyAfter({ readings = [], removed = [], restart }: AnnouncementChanges): void {
    const opened = readings.filter((reading) => reading.openedAt).map((reading) => reading.id);
    [...removed, ...opened].forEach(dismissNotice);
    if (restart) void this.client.invalidateQueries({ queryKey: announcementKeys.lookups });
  }
}
