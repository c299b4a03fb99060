import type {Screens} from '@shared/types/navigation';
import {SyncScreen} from './screens/SyncScreen';

export {OutOfDate} from './components/OutOfDate';
export {SyncBadge} from './components/SyncBadge';
export {SyncNotices} from './components/SyncNotices';
export {SyncTrouble} from './components/SyncTrouble';

export const syncScreens = {Sync: SyncScreen} satisfies Screens;
