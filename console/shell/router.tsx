import { createBrowserRouter, Navigate } from 'react-router';
import { AnnouncementsPage } from '../pages/announcements/AnnouncementsPage';
import { ImportPage } from '../pages/import/ImportPage';
import { LeaveTypesPage } from '../pages/leave/LeaveTypesPage';
import { RequestsPage } from '../pages/requests/RequestsPage';
import { TimesheetPage } from '../pages/timesheet/TimesheetPage';
import { CrashPage, NotFoundPage } from './ErrorPages';
import { SignedIn } from './SignedIn';

export const router = createBrowserRouter(
  [
    {
      element: <SignedIn />,
      errorElement: <CrashPage />,
      children: [
        { index: true, element: <Navigate to="/employees" replace /> },
        { path: 'employees/import', element: <ImportPage /> },
        { path: 'timesheet', element: <TimesheetPage /> },
        { path: 'requests/*', element: <RequestsPage /> },
        { path: 'announcements/*', element: <AnnouncementsPage /> },
        { path: 'leave-types', element: <LeaveTypesPage /> },
        { path: '*', element: <NotFoundPage /> },
      ],
    },
  ],
  { basename: '/console' },
);
