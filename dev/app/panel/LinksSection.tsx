import type { ReactElement } from 'react';
import { DEV_PATHS, type TestLogin } from '../../demoApi';

export function LinksSection({ logins }: { logins: TestLogin[] }): ReactElement {
  const administrator = logins.find(({ role }) => role === 'Admin');
  return (
    <section className="links">
      <nav aria-label="Other pages">
        <a href="/office" target="_blank" rel="noreferrer">
          Back office
        </a>
        <a href={DEV_PATHS.inbox} target="_blank" rel="noreferrer">
          Inbox
        </a>
      </nav>
      <small>
        Office login: <kbd>{administrator?.email}</kbd> · <kbd>{administrator?.password}</kbd>
      </small>
    </section>
  );
}
