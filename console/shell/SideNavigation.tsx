import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { MINUTE_MS } from '@/domain/common/time';
import { api } from '../api/client';
import { signOut } from '../api/signIn';
import { useMe } from '../hooks/useMe';
import { useResource } from '../hooks/useResource';
import { Icon, type IconName } from '../ui/Icon';

const SECTIONS: Record<string, { to: string; label: string; icon: IconName }[]> = {
  Attendance: [
    { to: '/', label: 'Today', icon: 'today-outline' },
    { to: '/days', label: 'Flagged days', icon: 'flag-outline' },
    { to: '/timesheet', label: 'Timesheet', icon: 'grid-outline' },
  ],
  People: [
    { to: '/employees', label: 'Employees', icon: 'people-outline' },
    { to: '/announcements', label: 'Announcements', icon: 'megaphone-outline' },
    { to: '/requests', label: 'Requests', icon: 'document-text-outline' },
  ],
  Company: [
    { to: '/locations', label: 'Work locations', icon: 'location-outline' },
    { to: '/patterns', label: 'Work patterns', icon: 'repeat-outline' },
    { to: '/holidays', label: 'Holidays', icon: 'calendar-outline' },
    { to: '/leave-types', label: 'Leave types', icon: 'airplane-outline' },
    { to: '/settings', label: 'Settings', icon: 'settings-outline' },
  ],
};

const EVERY_MINUTE = { refetchInterval: MINUTE_MS };

export function SideNavigation(): ReactElement {
  const { company, employee } = useMe();
  const badges: Record<string, number | undefined> = {
    '/days': useResource(api.team.flaggedCount, { scope: 'company' }, EVERY_MINUTE).data?.total,
    '/requests': useResource(api.requests.listForHr, { limit: 1 }, EVERY_MINUTE).data?.total,
  };

  return (
    <nav className="side" aria-label="Console">
      <div className="side-company">
        <span className="mark">
          <Icon name="time-outline" />
        </span>
        <div>
          <strong>{company.name}</strong>
          <small>HR console</small>
        </div>
      </div>
      {Object.entries(SECTIONS).map(([section, links]) => (
        <div key={section} className="side-section">
          <small>{section}</small>
          {links.map(({ to, label, icon }) => (
            <NavLink key={to} to={to}>
              <Icon name={icon} />
              {label}
              {!!badges[to] && <span className="badge">{badges[to]}</span>}
            </NavLink>
          ))}
        </div>
      ))}
      <div className="side-section side-account">
        <small>{employee.fullName}</small>
        <a href="/">
          <Icon name="phone-portrait-outline" />
          Open the app
        </a>
        <button type="button" onClick={signOut}>
          <Icon name="log-out-outline" />
          Sign out
        </button>
      </div>
    </nav>
  );
}
