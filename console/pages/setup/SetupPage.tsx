import { useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useState, type ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import type { SampleAccount } from '@/domain/company/setup';
import { api, problemOf } from '../../api/client';
import { FrontPage } from '../../shell/FrontPage';
import { Icon, LinkButton, Loaded, Notice, Segmented } from '../../ui';
import { OwnCompanyForm } from './OwnCompanyForm';
import { SampleAccounts, SampleCompanyForm } from './SampleCompany';

const CHOICES = [
  { value: 'own', label: 'My company' },
  { value: 'sample', label: 'Try a sample company' },
];

export function SetupPage(): ReactElement {
  // A fragment never reaches the server's or a proxy's logs.
  const link = new URLSearchParams(useLocation().hash.slice(1));
  const token = link.get('token') ?? '';
  const [choice, setChoice] = useState('own');
  const [done, setDone] = useState<{ accounts?: SampleAccount[] }>();
  const check = useQuery({
    queryKey: ['/setup/check', token],
    queryFn: () => api.setup.check({ token }).then(() => true),
    enabled: !done,
    staleTime: 'static',
  });

  if (done) return <Finished {...done} />;
  if (isAxiosError(check.error) && check.error.response?.status === 403) {
    return (
      <FrontPage title="This link does not work" description={problemOf(check.error).message}>
        <LinkButton to="/" variant="primary">
          Sign in to the console
        </LinkButton>
      </FrontPage>
    );
  }
  return (
    <FrontPage title="Set up attendance" description="This takes a minute, and you can change all of it later." wide>
      <Loaded query={check}>
        {() => (
          <>
            {link.get('after') === 'sample' ? (
              <Notice tone="warning">
                Creating your company ends every account of the sample company. <Link to="/">Back to the sample</Link>
              </Notice>
            ) : (
              <Segmented label="What to set up" options={CHOICES} value={choice} onChange={setChoice} />
            )}
            <div hidden={choice !== 'own'}>
              <OwnCompanyForm token={token} onDone={() => setDone({})} />
            </div>
            {choice === 'sample' && <SampleCompanyForm token={token} onDone={(accounts) => setDone({ accounts })} />}
          </>
        )}
      </Loaded>
    </FrontPage>
  );
}

function Finished({ accounts }: { accounts?: SampleAccount[] }): ReactElement {
  // The sample passwords cannot be shown again, so their page stays open.
  const target = accounts && '_blank';
  return (
    <FrontPage
      title={accounts ? 'The sample company is ready' : 'Your company is ready'}
      description={
        accounts
          ? 'Sign in to the app as any of these people, and to the console as the HR administrator.'
          : 'Sign in to the app with your email and password to clock in. Add your colleagues in the console.'
      }
      wide={Boolean(accounts)}
    >
      {accounts && <SampleAccounts accounts={accounts} />}
      <div className="columns">
        <a className="button primary" href="/" target={target}>
          <Icon name="phone-portrait-outline" />
          Open the app
        </a>
        <LinkButton to="/" target={target} icon="desktop-outline">
          Open the HR console
        </LinkButton>
      </div>
    </FrontPage>
  );
}
