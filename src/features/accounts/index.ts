import type {Screens} from '@shared/types/navigation';
import {resetByLock} from './components/resetByLock';
import {AcceptInvitationScreen} from './screens/AcceptInvitationScreen';
import {ChangePasswordScreen} from './screens/ChangePasswordScreen';
import {ForgotPasswordScreen} from './screens/ForgotPasswordScreen';
import {PinScreen} from './screens/PinScreen';
import {ResetPasswordScreen} from './screens/ResetPasswordScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    ResetPassword: {email: string};
    ChangePassword: undefined;
    Pin: undefined;
  }
}

export const accountsScreens = {
  ChangePassword: resetByLock(ChangePasswordScreen),
  Pin: resetByLock(PinScreen),
} satisfies Screens;

export const signedOutScreens = {
  AcceptInvitation: AcceptInvitationScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
} satisfies Screens;
