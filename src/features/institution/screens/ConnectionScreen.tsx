import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useInstitution,
  useOnLock,
  useServerCommand,
  useWorkspace,
} from '@core/hooks';
import {Banner, Button, useConfirm} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {useForm} from '@shared/hooks/useForm';
import type {ScreenProps} from '@shared/types/navigation';
import {
  removeConnection,
  saveConnection,
} from '@vereda/domain/coreBanking/wire';
import {Refusal} from '@vereda/domain/wire/errors';
import {ConnectionFields} from '../components/ConnectionFields';
import {ConnectionTest} from '../components/ConnectionTest';
import {EditPage} from '../components/EditPage';
import {useConnections} from '../hooks/useCore';
import {readConnection, typeConnection} from '../services/connectionForm';

export function ConnectionScreen({
  route,
  navigation,
}: ScreenProps<'CoreConnection'>) {
  const {t} = useTranslation('institution');
  const {newId} = useWorkspace();
  const {numberFormat} = useInstitution();
  const {connections} = useConnections();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const saving = useServerCommand(saveConnection);
  const removal = useServerCommand(removeConnection);

  const [stored] = useState(() =>
    connections?.find(({id}) => id === route.params.id),
  );
  // Made once, so that saving again after a lost reply adds no second connection.
  const [params] = useState(() => ({id: stored?.id ?? newId()}));
  const form = useForm(typeConnection(stored), typed =>
    readConnection(typed, stored, numberFormat),
  );
  // A PIN lifts the lock, and must not be enough to read the core's password.
  useOnLock(() => form.change({secret: ''}));

  async function remove() {
    const isSure = await confirm({
      title: t('connection.removeTitle', {name: form.typed.name}),
      message: t('connection.removeMessage'),
      confirmLabel: t('actions.delete'),
      danger: true,
    });
    if (isSure && (await removal.run({params}))) {
      form.leave(t('connection.removed'));
    }
  }

  // This page stays underneath, so the new address need not be typed again.
  function reviewFailures() {
    saving.reset();
    navigation.push('CoreFailures');
  }

  const awaitsRetry =
    saving.error instanceof Refusal &&
    saving.error.code === 'core_still_answers';
  const isInUse =
    removal.error instanceof Refusal && removal.error.code === 'in_use';
  return (
    <EditPage
      wide
      title={stored?.name ?? t('connection.new')}
      form={form}
      save={body => saving.run({params, body})}
      saveError={saving.error}
      besideSave={
        awaitsRetry ? (
          <Button
            fill
            variant="secondary"
            label={t('status.review')}
            onPress={reviewFailures}
          />
        ) : (
          <ConnectionTest id={params.id} check={form.check} />
        )
      }>
      <ConnectionFields form={form} hasSecret={Boolean(stored)}>
        {removal.error && (
          <Banner
            tone="error"
            message={isInUse ? t('connection.inUse') : errorText(removal.error)}
          />
        )}
        {stored && (
          <Button
            variant="danger"
            icon="trash-o"
            label={t('connection.remove')}
            onPress={remove}
          />
        )}
      </ConnectionFields>
    </EditPage>
  );
}
