import {useState} from 'react';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {codeOf} from '@core/Fault';
import {useSession, useWaitMs, useWorkspace} from '@core/hooks';
import {Banner, TextField} from '@shared/components';
import {useSubmission} from '../hooks/useSubmission';
import {AccountPage} from './AccountPage';

interface PasswordCheckProps {
  title: string;
  onPassed: () => void;
}

/** Checks the password offline, and shares its count of wrong tries with the lock screen. */
export function PasswordCheck({title, onPassed}: PasswordCheckProps) {
  const {t} = useTranslation(['accounts', 'session']);
  const session = useSession();
  const {credentials} = useWorkspace();
  const [password, setPassword] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const waitMs = useWaitMs(credentials);

  function check() {
    setWasTried(true);
    return waitMs > 0 ? undefined : password;
  }

  const submission = useSubmission({typed: {password}, check}, () =>
    credentials
      .check('password', password)
      .then(onPassed)
      .finally(() => credentials.needsOnlineSignIn && session.lock()),
  );
  const isWrong = codeOf(submission.error) === 'wrong_secret';
  const mistake = isWrong ? 'wrong' : wasTried && !password && 'missing';

  return (
    <AccountPage
      title={title}
      icon="lock"
      intro={t('pin.passwordFirst')}
      submitLabel={t('actions.continue')}
      submission={isWrong ? {...submission, error: undefined} : submission}>
      <TextField
        password
        label={t('session:password')}
        value={password}
        onChangeText={setPassword}
        error={mistake ? t(`session:${mistake}.password`) : undefined}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      {waitMs > 0 && (
        <Banner
          tone="warning"
          message={t('session:unlock.wait', {
            time: moment.utc(waitMs).format('m:ss'),
          })}
        />
      )}
    </AccountPage>
  );
}
