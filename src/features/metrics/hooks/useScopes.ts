import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Selection} from '@vereda/domain/metrics/wire';
import {byLabel} from '@vereda/domain/text/order';
import {useRecords, useUser} from '@core/hooks';
import type {Option} from '@shared/components';

export type Scope = Option & Pick<Selection, 'teamId' | 'agentId'>;

export function useMyTeams() {
  const {id, role} = useUser();
  const teams = useRecords('team');
  return useMemo(
    () =>
      teams.filter(team => role === 'admin' || team.supervisorIds.includes(id)),
    [teams, role, id],
  );
}

/** Whose figures the user may ask for: everyone's, then a team's, then an agent's. */
export function useScopes() {
  const {t} = useTranslation('metrics');
  const teams = useMyTeams();
  const users = useRecords('user');
  return useMemo((): [Scope, ...Scope[]] => {
    const teamNames = new Map(teams.map(({id, name}) => [id, name]));
    const ofTeams = teams.map(({id, name}) => ({
      value: id,
      teamId: id,
      label: name,
      description: t('scope.team'),
    }));
    const ofAgents = users
      .filter(({role, erased}) => role === 'agent' && !erased)
      .map(({id, name, teamId = '', active}) => ({
        value: id,
        agentId: id,
        label: name,
        description: active ? teamNames.get(teamId) : t('scope.formerAgent'),
      }));
    return [
      {value: 'everyone', label: t('scope.everyone')},
      ...(teams.length > 1 ? ofTeams.sort(byLabel) : []),
      ...ofAgents.sort(byLabel),
    ];
  }, [t, teams, users]);
}
