import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {useWhileInView} from '@core/hooks/focus';
import {Banner} from '@shared/components';
import {useFormat} from '@shared/format';

/** Tells the agent of a gap that their supervisor will see in the trail. */
export function GapNotice() {
  const {t} = useTranslation('route');
  const {time} = useFormat();
  const {gap} = useWorkspace().tracker;
  const span = useWhileInView(gap, gap.get);
  return (
    span && (
      <Banner
        tone="warning"
        title={t('gap.title')}
        message={t('gap.message', {from: time(span.from), to: time(span.to)})}
        action={{label: t('gap.dismiss'), onPress: () => gap.set(undefined)}}
      />
    )
  );
}
