import { createBrowserRouter } from 'react-router';
import { AnnouncementsPage } from '../pages/announcements/AnnouncementsPage';
import { HolidaysPage } from '../pages/company/HolidaysPage';
import { SettingsPage } from '../pages/company/SettingsPage';
import { DayPage } from '../pages/days/DayPage';
import { FlaggedDaysPage } from '../pages/days/FlaggedDaysPage';
import { MonthPage } from '../pages/days/MonthPage';
import { NotOwnDays } from '../pages/days/NotOwnDays';
import { EmployeePage, NewEmployeePage } from '../pages/employees/EmployeePage';
import { EmployeesPage } from '../pages/employees/EmployeesPage';
import { SlipsPage } from '../pages/employees/SlipsPage';
import { ImportPage } from '../pages/import/ImportPage';
import { LeaveTypesPage } from '../pages/leave/LeaveTypesPage';
import { LocationsPage } from '../pages/locations/LocationsPage';
import { PatternEditor, PatternPage } from '../pages/patterns/PatternPage';
import { PatternsPage } from '../pages/patterns/PatternsPage';
import { RequestsPage } from '../pages/requests/RequestsPage';
import { SetupPage } from '../pages/setup/SetupPage';
import { TimesheetPage } from '../pages/timesheet/TimesheetPage';
import { TodayPage } from '../pages/today/TodayPage';
import { CrashPage, NotFoundPage } from './ErrorPages';
import { SignedIn } from './SignedIn';

export const router = createBrowserRouter(
  [
    { path: 'setup', element: <SetupPage />, errorElement: <CrashPage /> },
    {
      element: <SignedIn />,
      errorElement: <CrashPage />,
      children: [
        { index: true, element: <TodayPage /> },
        { path: 'employees', element: <EmployeesPage /> },
        { path: 'employees/new', element: <NewEmployeePage /> },
        { path: 'employees/:id', element: <EmployeePage /> },
        { path: 'employees/slips', element: <SlipsPage /> },
        { path: 'employees/import', element: <ImportPage /> },
        { path: 'days', element: <FlaggedDaysPage /> },
        {
          path: 'days/:employeeId',
          element: <NotOwnDays />,
          children: [
            { index: true, element: <MonthPage /> },
            { path: ':date', element: <DayPage /> },
          ],
        },
        { path: 'timesheet', element: <TimesheetPage /> },
        { path: 'requests/*', element: <RequestsPage /> },
        { path: 'announcements/*', element: <AnnouncementsPage /> },
        { path: 'leave-types', element: <LeaveTypesPage /> },
        { path: 'locations', element: <LocationsPage /> },
        { path: 'patterns', element: <PatternsPage /> },
        { path: 'patterns/new', element: <PatternEditor /> },
        { path: 'patterns/:id', element: <PatternPage /> },
        { path: 'holidays', element: <HolidaysPage /> },
        { path: 'settings', element: <SettingsPage /> },
        { path: '*', element: <NotFoundPage /> },
      ],
    },
  ],
  { basename: '/console' },
);
