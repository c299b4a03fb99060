import {useRecords} from '@core/hooks';

export const useOpenRequestCount = () =>
  useRecords('deletionRequest').filter(({status}) => status === 'open').length;
