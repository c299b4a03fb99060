import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {PasswordCheck} from '../components/PasswordCheck';
import {PinForm} from '../components/PinForm';

export function PinScreen() {
  const {t} = useTranslation('accounts');
  const {credentials} = useWorkspace();
  const [hasPin] = useState(Boolean(credentials.state.getState().pin));
  const [hasPassed, setHasPassed] = useState(false);
  const title = t(hasPin ? 'pin.changeTitle' : 'pin.setTitle');

  return hasPassed ? (
    <PinForm title={title} hasPin={hasPin} />
  ) : (
    <PasswordCheck title={title} onPassed={() => setHasPassed(true)} />
  );
}
