import type { ReactElement, ReactNode } from 'react';
import { Icon, PageHeader } from '../ui';

interface Props {
  title: string;
  description: string;
  wide?: boolean;
  children: ReactNode;
}

/** The frame of the pages that need no session. */
export function FrontPage({ title, description, wide, children }: Props): ReactElement {
  return (
    <main className="front">
      <div className={wide ? 'front-card wide stack' : 'front-card stack'}>
        <span className="mark">
          <Icon name="time-outline" />
        </span>
        <PageHeader title={title} description={description} />
        {children}
      </div>
    </main>
  );
}
