import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/queryClient';
import { router } from './shell/router';
import { applyTheme } from './styles/applyTheme';
import { Toasts } from './ui/Toasts';
import './styles/base.css';
import './styles/shell.css';
import './styles/controls.css';
import './styles/content.css';

applyTheme(document.documentElement);

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
      <Toasts />
    </QueryClientProvider>
  </StrictMode>,
);
