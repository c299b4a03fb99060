import type {Screens} from '@shared/types/navigation';
import {AgentDayScreen} from './screens/AgentDayScreen';
import {LiveMapScreen} from './screens/LiveMapScreen';
import {QueueScreen} from './screens/QueueScreen';
import {ReassignScreen} from './screens/ReassignScreen';
import {TeamScreen} from './screens/TeamScreen';
import {WaitingScreen} from './screens/WaitingScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    Waiting: {status: 'error' | 'referred'};
  }
}

export const supervisionScreens = {
  LiveMap: LiveMapScreen,
  Queue: QueueScreen,
  Team: TeamScreen,
  AgentDay: AgentDayScreen,
  Reassign: ReassignScreen,
  Waiting: WaitingScreen,
} satisfies Screens;
