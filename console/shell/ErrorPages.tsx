import type { ReactElement } from 'react';
import { Button, EmptyState, PageHeader } from '../ui';
import { FrontPage } from './FrontPage';

export function NotFoundPage(): ReactElement {
  return (
    <>
      <PageHeader title="Page not found" />
      <EmptyState icon="compass-outline" title="Nothing is at this address" text="Choose a page from the menu." />
    </>
  );
}

export function CrashPage(): ReactElement {
  return (
    <FrontPage title="Something went wrong" description="All that you saved is safe. Reload the page to go on.">
      <Button variant="primary" onClick={() => location.reload()}>
        Reload
      </Button>
    </FrontPage>
  );
}
