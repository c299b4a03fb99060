import {useTranslation} from 'react-i18next';
import type {MapMarker} from '@core/device/views';
import {AgentPin} from '../components/AgentPin';
import type {Member} from './useRoster';

export function usePinLabel() {
  const {t} = useTranslation('supervision');
  return ({agent, position, insights}: Member) =>
    [
      agent.name,
      position ? t(`freshness.${position.freshness}`) : t('map.noPosition'),
      ...(insights.length > 0 ? [t('team.attention')] : []),
    ].join(', ');
}

/** Gives an agent's marker, or none when they have no position. */
export function useAgentMarker() {
  const labelOf = usePinLabel();
  return (member: Member): MapMarker[] => {
    if (!member.position) {
      return [];
    }
    const {lat, lng} = member.position;
    const view = <AgentPin member={member} />;
    return [{id: member.agent.id, lat, lng, label: labelOf(member), view}];
  };
}
