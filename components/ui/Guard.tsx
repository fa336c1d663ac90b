import { partialMatchKey, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { Component, type ReactElement, type ReactNode } from 'react';
import { ME_QUERY_KEY, useMe } from '@/contexts/MeContext';
import type { Me } from '@/domain/people/people';
import { RECENT_DAYS_KEY } from '@/hooks/useAttendance';
import { Banner } from './Banner';

/** A failure does not say which cached copy is bad. Each further one spares less of what clocking reads. */
const SPARED: QueryKey[][] = [[ME_QUERY_KEY, RECENT_DAYS_KEY], [ME_QUERY_KEY]];

interface Props {
  children: ReactNode;
  /** Shown when fresh data did not help either. */
  fallback?: (retry: () => void) => ReactNode;
}

class Boundary extends Component<Props & { client: QueryClient; me: Me }, { failed: boolean; tries: number }> {
  override state = { failed: false, tries: 0 };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    const { tries } = this.state;
    const spared = SPARED[tries % SPARED.length] ?? [];
    void this.props.client.resetQueries({
      predicate: ({ queryKey }) => !spared.some((key) => partialMatchKey(queryKey, key)),
    });
    if (tries < SPARED.length) this.setState({ failed: false, tries: tries + 1 });
  }

  override componentDidUpdate({ me }: { me: Me }, { failed }: { failed: boolean }): void {
    if (failed && me !== this.props.me) this.retry();
  }

  private readonly retry = (): void => this.setState({ failed: false, tries: 0 });

  override render(): ReactNode {
    const { failed, tries } = this.state;
    if (!failed) return this.props.children;
    return tries < SPARED.length ? null : this.props.fallback?.(this.retry);
  }
}

/** Keeps a failure to draw from spreading: it drops the cached lists, in memory and on the phone, and draws again. */
export function Guard(props: Props): ReactElement {
  return <Boundary {...props} client={useQueryClient()} me={useMe()} />;
}

export const sectionFallback = (retry: () => void): ReactElement => (
  <Banner tone="warning" message="This part could not be shown." actions={[{ label: 'Try again', onPress: retry }]} />
);
