import {useTranslation} from 'react-i18next';
import type {ProblemCode} from '@core/Fault';
import {useSession} from '@core/hooks';
import {Button, useConfirm} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {GatePage} from '../components/GatePage';

export function OpeningFailedScreen({problem}: {problem: ProblemCode}) {
  const {t} = useTranslation('session');
  const errorText = useErrorText();
  const confirm = useConfirm();
  const session = useSession();

  async function startOver() {
    const isSure = await confirm({
      title: t('failed.resetTitle'),
      message: t('failed.resetMessage'),
      confirmLabel: t('failed.resetConfirm'),
      danger: true,
    });
    if (isSure) {
      await session.signOut();
    }
  }

  return (
    <GatePage title={t('failed.title')} subtitle={errorText(problem)}>
      <Button label={t('actions.tryAgain')} onPress={() => session.resume()} />
      <Button variant="quiet" label={t('failed.reset')} onPress={startOver} />
    </GatePage>
  );
}
