import type { ComponentProps, ReactElement } from 'react';
import { Link } from 'react-router';
import { Icon, type IconName } from './Icon';

interface Look {
  /** `plain` has no border, for table rows. */
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
}

type ButtonProps = Look & ComponentProps<'button'> & { busy?: boolean };

export function Button({ variant = 'secondary', icon, busy, onClick, children, ...rest }: ButtonProps): ReactElement {
  return (
    // A busy button is not disabled, since that would drop the keyboard's focus.
    <button
      type="button"
      className={`button ${variant}`}
      aria-disabled={busy}
      onClick={busy ? undefined : onClick}
      {...rest}
    >
      {busy ? <span className="spinner" /> : icon && <Icon name={icon} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant = 'secondary',
  icon,
  children,
  ...rest
}: Look & ComponentProps<typeof Link>): ReactElement {
  return (
    <Link className={`button ${variant}`} {...rest}>
      {icon && <Icon name={icon} />}
      {children}
    </Link>
  );
}
