import type { ReactElement } from 'react';
import { Route, Routes } from 'react-router';
import { AnnouncementList } from './AnnouncementList';
import { AnnouncementPage } from './AnnouncementPage';
import './announcements.css';

export function AnnouncementsPage(): ReactElement {
  return (
    <Routes>
      <Route index element={<AnnouncementList />} />
      <Route path=":id" element={<AnnouncementPage />} />
    </Routes>
  );
}
