import type {Screens} from '@shared/types/navigation';
import {ConnectionScreen} from './screens/ConnectionScreen';
import {ConsentScreen} from './screens/ConsentScreen';
import {FailuresScreen} from './screens/FailuresScreen';
import {FieldWorkScreen} from './screens/FieldWorkScreen';
import {InstitutionScreen} from './screens/InstitutionScreen';
import {ProductTermsScreen} from './screens/ProductTermsScreen';
import {RegionScreen} from './screens/RegionScreen';

export {ProductGone} from './components/ProductGone';
export {SetupGuide} from './components/SetupGuide';
export {WaitingWork} from './components/WaitingWork';
export {useConnections} from './hooks/useCore';
export {useTermsText} from './hooks/useTermsText';
export {hostOf, shortAddress, withScheme} from './services/webAddress';

declare module '@shared/types/navigation' {
  interface Routes {
    CoreConnection: {id?: string};
    CoreFailures: undefined;
    InstitutionRegion: undefined;
    ConsentWording: undefined;
    FieldWork: undefined;
  }
}

export const institutionScreens = {
  Institution: InstitutionScreen,
  CoreConnection: ConnectionScreen,
  CoreFailures: FailuresScreen,
  ProductTerms: ProductTermsScreen,
  InstitutionRegion: RegionScreen,
  ConsentWording: ConsentScreen,
  FieldWork: FieldWorkScreen,
} satisfies Screens;
