import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/domain/clock/flags';
import { problemOf } from '../api/client';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
  info: 'information-circle',
};

export function Chip({ tone = 'neutral', children }: { tone?: Tone | 'neutral'; children: ReactNode }): ReactElement {
  return <span className={`chip tone-${tone}`}>{children}</span>;
}

export function Notice({ tone = 'info', children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <div className={`notice tone-${tone}`} role={tone === 'bad' ? 'alert' : undefined}>
      <Icon name={TONE_ICONS[tone]} />
      <div>{children}</div>
    </div>
  );
}

/** Without `fraction` the bar only shows that work goes on. */
export function ProgressBar({ label, fraction }: { label: string; fraction?: number }): ReactElement {
  return (
    <label className="progress">
      <span className="muted">{label}</span>
      <progress value={fraction} />
    </label>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <div className="empty">
      <Icon name={icon} />
      <strong>{title}</strong>
      <p className="muted">{text}</p>
      {action}
    </div>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, then the data or a way to try again. A failed refresh keeps the data on screen. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const problem = query.error && problemOf(query.error).message;
  if (query.data !== undefined) {
    return (
      <>
        {problem && <Notice tone="warning">This may be out of date. {problem}</Notice>}
        {children(query.data)}
      </>
    );
  }
  if (problem) {
    const retry = (
      <Button icon="refresh" busy={query.isFetching} onClick={() => query.refetch()}>
        Try again
      </Button>
    );
    return <EmptyState icon="cloud-offline-outline" title="This did not load" text={problem} action={retry} />;
  }
  return <div className="skeleton" role="progressbar" aria-label="Loading" />;
}
