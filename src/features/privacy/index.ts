import type {Screens} from '@shared/types/navigation';
import {DeletionRequestScreen} from './screens/DeletionRequestScreen';
import {DeletionRequestsScreen} from './screens/DeletionRequestsScreen';
import {NewDeletionRequestScreen} from './screens/NewDeletionRequestScreen';
import {RequestDeletionScreen} from './screens/RequestDeletionScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    DeletionRequest: {id: string};
    NewDeletionRequest: undefined;
  }
}

export const privacyScreens = {
  RequestDeletion: RequestDeletionScreen,
  DeletionRequests: DeletionRequestsScreen,
  DeletionRequest: DeletionRequestScreen,
  NewDeletionRequest: NewDeletionRequestScreen,
} satisfies Screens;
