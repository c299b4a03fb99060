export {BrokenScreen} from './screens/BrokenScreen';
export {DownloadScreen} from './screens/DownloadScreen';
export {OpeningFailedScreen} from './screens/OpeningFailedScreen';
export {SignInScreen} from './screens/SignInScreen';
export {StartingScreen} from './screens/StartingScreen';
export {UnlockScreen} from './screens/UnlockScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    Unlock: undefined;
  }
}
