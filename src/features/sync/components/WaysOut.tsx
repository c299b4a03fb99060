import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {dependentsOf, discardWithDependents} from '@core/sync/parents';
import type {UnsentWork} from '@core/sync/unsentWork';
import {Button, useConfirm} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useWorkNames} from '../hooks/useWorkNames';

/** For a record that is stuck: give it up, or try once more. */
export function WaysOut({work}: {work: UnsentWork}) {
  const {t} = useTranslation('sync');
  const {records, sync} = useWorkspace();
  const namesOf = useWorkNames();
  const confirm = useConfirm();
  const trySaving = useTrySaving();

  function lossText() {
    const dependents = dependentsOf(records, work)
      .map(namesOf)
      .map(({kind, product}) => (product ? `${kind}: ${product}` : kind));
    return dependents.length > 0
      ? t('item.discardWithDependents', {list: dependents.join('\n')})
      : t(work.theirs ? 'item.discardChange' : 'item.discardMessage');
  }

  async function discard() {
    const isSure = await confirm({
      title: t('item.discardTitle'),
      message: lossText(),
      confirmLabel: t('actions.discard'),
      danger: true,
    });
    if (isSure) {
      trySaving(() => discardWithDependents(records, work));
    }
  }

  return (
    <>
      <Button
        compact
        variant="quiet"
        label={t('actions.discard')}
        onPress={discard}
      />
      <Button
        compact
        variant="secondary"
        label={t('item.sendAgain')}
        onPress={() => trySaving(() => sync.sendAgain(work.entity, work.id))}
      />
    </>
  );
}
