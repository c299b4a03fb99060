import {useTranslation} from 'react-i18next';
import type {Pin} from '@features/visits';
import {sizes} from '@shared/constants/theme';
import {AgentPin} from '../components/AgentPin';
import type {Member} from './useRoster';

export function usePinText() {
  const {t} = useTranslation('supervision');
  return ({agent, position, insights}: Member) => {
    const states = [
      position ? t(`freshness.${position.freshness}`) : t('map.noPosition'),
      ...(insights.length > 0 ? [t('team.attention')] : []),
    ];
    return {
      label: [agent.name, ...states].join(', '),
      row: {title: agent.name, meta: states.join(' · ')},
    };
  };
}

/** Gives an agent's marker, or none when they have no position. */
export function useAgentMarker() {
  const textOf = usePinText();
  return (member: Member): Pin[] => {
    if (!member.position) {
      return [];
    }
    const {lat, lng} = member.position;
    const view = <AgentPin member={member} />;
    return [
      {
        id: member.agent.id,
        lat,
        lng,
        view,
        widthPx: sizes.touch,
        ...textOf(member),
      },
    ];
  };
}
