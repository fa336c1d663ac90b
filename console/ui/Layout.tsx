import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { useWayBack } from '../hooks/useVisits';
import { Icon, type IconName } from './Icon';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  back?: { to: string; label: string };
  /** The page's actions. */
  children?: ReactNode;
}

function BackLink({ to, label }: { to: string; label: string }): ReactElement {
  return (
    <Link className="back" to={useWayBack(to)}>
      <Icon name="chevron-back" />
      {label}
    </Link>
  );
}

export function PageHeader({ title, description, back, children }: PageHeaderProps): ReactElement {
  return (
    <header className="page-header">
      <title>{`${title} · HR console`}</title>
      <div>
        {back && <BackLink {...back} />}
        <h1>{title}</h1>
        {description && <p className="muted">{description}</p>}
      </div>
      {children && <div className="row">{children}</div>}
    </header>
  );
}

interface CardProps {
  title?: string;
  icon?: IconName;
  actions?: ReactNode;
  children: ReactNode;
}

export function Card({ title, icon, actions, children }: CardProps): ReactElement {
  return (
    <section className="card stack" aria-label={title}>
      {title && (
        <div className="row spread">
          <h2>
            {icon && <Icon name={icon} />}
            {title}
          </h2>
          {actions && <div className="row">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  );
}

/** Labelled values. Those without a value are left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="facts">
      {Object.entries(facts)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
