import {useState} from 'react';
import {initialsOf} from '@shared/format/initials';
import accounts from '../../accounts.json';
import {Card} from './controls';
import type {Handset} from './handset';

const ROLES: Record<string, string> = {
  agent: 'Agent',
  supervisor: 'Supervisor',
  admin: 'Administrator',
};
const HINTS = {
  login: 'Filled in. Press Enter, or the button on the phone.',
  password: 'The app is locked, so only the password is filled in.',
  nothing: 'Sign out in Settings first, or add a second phone.',
};
/** Two agents, their supervisor and the administrator. */
const LEADING_LOGINS = 4;

export function LoginsCard({handset}: {handset: Handset}) {
  const [showsAll, setShowsAll] = useState(false);
  const [hint, setHint] = useState('Pick someone to fill in their login.');

  return (
    <Card
      icon="user"
      title="Test logins"
      aside={
        <button className="link" onClick={() => setShowsAll(!showsAll)}>
          {showsAll ? 'Show fewer' : `Show all ${accounts.length}`}
        </button>
      }>
      <div className="logins">
        {accounts
          .slice(0, showsAll ? undefined : LEADING_LOGINS)
          .map(account => (
            <button
              key={account.email}
              title={`${account.email}\n${account.password}`}
              onClick={() => setHint(HINTS[handset.fillIn(account)])}>
              <span className={`avatar ${account.role}`} aria-hidden>
                {initialsOf(account.name)}
              </span>
              <span>
                <b>{account.name}</b>
                <small>{ROLES[account.role]}</small>
                {showsAll && <small>{account.team}</small>}
              </span>
            </button>
          ))}
      </div>
      <p role="status">{hint}</p>
    </Card>
  );
}
