export {useDevice} from '../device/context';
export {useIsInView, useOnLock, useWhileInView} from './focus';
export {
  useEntry,
  useInstitution,
  useRecord,
  useRecords,
  useUser,
  useUserNames,
} from './records';
export {useServerCommand, useServerQuery} from './server';
export {useCredentials, useSession, useWorkspace} from './session';
export {useIsOnline, useNotices, useSyncStatus, useUnsentWork} from './sync';
export {useEvery, useNow, useWaitMs} from './time';
export {useTracking} from './tracking';
