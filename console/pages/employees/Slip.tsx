import { memo, type ReactElement } from 'react';
import { renderSVG } from 'uqr';
import { formatDateTime } from '@/domain/common/format';
import type { SignInCode } from '@/domain/people/people';
import { slipLink } from '@/domain/people/slipLink';
import { useMe } from '../../hooks/useMe';
import { Notice } from '../../ui';
import './slips.css';

export const Slip = memo(function Slip({ slip }: { slip: SignInCode }): ReactElement {
  const { company } = useMe();
  const { origin, host } = window.location;
  const picture = renderSVG(slipLink(origin, slip), { ecc: 'M', border: 0, pixelSize: 1 });
  return (
    <article className="slip" aria-label={`Slip for ${slip.fullName}`}>
      <header>
        <strong>{slip.fullName}</strong>
        <span>{[slip.employeeNo, slip.department, company.name].join(' · ')}</span>
      </header>
      <img alt="QR code" src={`data:image/svg+xml,${encodeURIComponent(picture)}`} />
      <dl>
        <dt>Address</dt>
        <dd>{host}</dd>
        <dt>Sign-in name</dt>
        <dd>{slip.signInName}</dd>
        <dt>Code, good until {formatDateTime(slip.expiresAt, company.timezone)}</dt>
        <dd>
          <code>{slip.code.replace(/^\d{4}/, '$& ')}</code>
        </dd>
      </dl>
      <ol>
        <li>Scan the square with your phone’s camera. Or open the address and tap “Forgot password, or new here?”.</li>
        <li>Choose a password. You can now clock in.</li>
        <li>Add it to your home screen. On an iPhone, sign in there too.</li>
      </ol>
    </article>
  );
});

/** Slips and invitations lead to the address that the console is open at. */
export function AddressWarning(): ReactElement | null {
  const { protocol, hostname, origin } = window.location;
  if (protocol === 'https:' && !['localhost', '127.0.0.1', '[::1]'].includes(hostname)) return null;
  return (
    <Notice tone="warning">
      Slips and invitations lead to {origin}, where phones cannot clock. Open this console at the server’s https://
      address before you make them for your staff.
    </Notice>
  );
}
