import type { ComponentProps, MouseEvent, ReactElement } from 'react';
import { Link } from 'react-router';
import { Icon, type IconName } from './Icon';

interface Look {
  /** `plain` has no border, for table rows. */
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
}

type ButtonProps = Look &
  ComponentProps<'button'> & {
    /** Given, true or false, for a button that sends something. It then takes a double click as one. */
    busy?: boolean;
  };

export function Button({ variant = 'secondary', icon, busy, onClick, children, ...rest }: ButtonProps): ReactElement {
  function press(event: MouseEvent<HTMLButtonElement>): void {
    // A quick answer can arrive between the two clicks.
    if (busy || (busy === false && event.detail > 1)) event.preventDefault();
    else onClick?.(event);
  }
  return (
    // A busy button is not disabled, since that would drop the keyboard's focus.
    <button type="button" className={`button ${variant}`} aria-disabled={busy} onClick={press} {...rest}>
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
