import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {removeTeam, saveTeam} from '@vereda/domain/accounts/wire';
import type {Team} from '@vereda/domain/records/user';
import {isNameTaken} from '@vereda/domain/text/names';
import {useServerCommand, useWorkspace} from '@core/hooks';
import {useConfirm} from '@shared/components';
import {readWith, useForm} from '@shared/hooks/useForm';

/** Creates a team, or changes the one that it is given. */
export function useTeamForm(team: Team | undefined, teams: Team[]) {
  const {t} = useTranslation('people');
  const confirm = useConfirm();
  const {newId} = useWorkspace();
  const [id] = useState(team?.id ?? newId);
  const saving = useServerCommand(saveTeam);
  const removal = useServerCommand(removeTeam);

  const form = useForm(
    {name: team?.name ?? '', supervisorIds: team?.supervisorIds ?? []},
    typed =>
      readWith(
        saveTeam.body.refine(({name}) => !isNameTaken({id, name}, teams), {
          path: ['name'],
        }),
        typed,
      ),
  );

  async function save() {
    const body = form.check();
    removal.reset();
    if (body && (await saving.run({params: {id}, body}))) {
      form.leave(t('states.saved'));
    }
  }

  async function remove() {
    const isSure = await confirm({
      title: t('team.removeTitle', {name: team?.name ?? ''}),
      message: t('team.removeMessage'),
      confirmLabel: t('team.remove'),
      danger: true,
    });
    if (isSure && (await removal.run({params: {id}}))) {
      form.leave(t('team.removed'));
    }
  }

  return {form, save, remove, error: removal.error ?? saving.error};
}
