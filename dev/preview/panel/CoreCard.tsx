import type {HttpCoreMode} from '../../standIns/core/httpCore';
import {Card, Choice} from './controls';
import type {BackOfficeProps} from './useBackOffice';

const MODES = [
  ['recommendation', 'Auto'],
  ['approve', 'Approve'],
  ['decline', 'Decline'],
  ['refer', 'Refer'],
  ['500', '500'],
  ['hang', 'Hang'],
] as const;

const EFFECTS: Record<HttpCoreMode, string> = {
  recommendation: 'The core decides as the form’s eligibility rules advise.',
  approve: 'The core approves every new application.',
  decline: 'The core declines every new application.',
  refer: 'The core refers every new application to an officer.',
  500: 'The core fails. Change this, then press Retry.',
  hang: 'The core never answers, so the call times out.',
};

export function CoreCard({office, onChange}: BackOfficeProps) {
  return (
    <Card icon="university" title="Core banking">
      <Choice
        label="The core’s answer"
        options={MODES}
        value={office.coreMode}
        onChange={coreMode => onChange({coreMode})}
      />
      <p>{EFFECTS[office.coreMode]}</p>
      {office.referrals.length > 0 && (
        <>
          <h3>Waiting for an officer ({office.referrals.length})</h3>
          <ul className="rows">
            {office.referrals.map(({applicationId, applicant, coreRef}) => (
              <li key={applicationId} className="referral">
                <span>
                  <b>{applicant}</b>
                  <small>{coreRef}</small>
                </span>
                {(['approve', 'decline'] as const).map(verdict => (
                  <button
                    key={verdict}
                    className={verdict}
                    aria-label={`${verdict} ${coreRef}`}
                    onClick={() =>
                      onChange({decision: {applicationId, verdict}})
                    }>
                    {verdict}
                  </button>
                ))}
              </li>
            ))}
          </ul>
        </>
      )}
    </Card>
  );
}
