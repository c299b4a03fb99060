import type {Screens} from '@shared/types/navigation';
import {PeopleScreen} from './screens/PeopleScreen';
import {PersonFormScreen} from './screens/PersonFormScreen';
import {PersonScreen} from './screens/PersonScreen';
import {TeamFormScreen} from './screens/TeamFormScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    Person: {id: string};
  }
}

export const peopleScreens = {
  People: PeopleScreen,
  Person: PersonScreen,
  PersonForm: PersonFormScreen,
  TeamForm: TeamFormScreen,
} satisfies Screens;
