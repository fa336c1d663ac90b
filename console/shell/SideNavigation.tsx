import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { api } from '../api/client';
import { signOut } from '../api/signIn';
import { useMe } from '../hooks/useMe';
import { useResource } from '../hooks/useResource';
import { Icon, type IconName } from '../ui/Icon';

const SECTIONS: Record<string, { to: string; label: string; icon: IconName }[]> = {
  People: [
    { to: '/employees', label: 'Employees', icon: 'people-outline' },
    { to: '/announcements', label: 'Announcements', icon: 'megaphone-outline' },
    { to: '/requests', label: 'Requests', icon: 'document-text-outline' },
  ],
  Attendance: [
    { to: '/days', label: 'Flagged days', icon: 'flag-outline' },
    { to: '/timesheet', label: 'Timesheet', icon: 'grid-outline' },
  ],
  Company: [
    { to: '/locations', label: 'Work locations', icon: 'location-outline' },
    { to: '/holidays', label: 'Holidays', icon: 'calendar-outline' },
    { to: '/leave-types', label: 'Leave types', icon: 'airplane-outline' },
    { to: '/settings', label: 'Settings', icon: 'settings-outline' },
  ],
};

export function SideNavigation(): ReactElement {
  const { company, employee } = useMe();
  const flagged = useResource(api.team.flaggedCount, { scope: 'company' }).data?.total ?? 0;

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
              {to === '/days' && flagged > 0 && <span className="badge">{flagged}</span>}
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
