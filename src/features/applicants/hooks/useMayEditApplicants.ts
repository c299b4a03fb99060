import {ENTITIES} from '@vereda/domain/sync/entities';
import {useUser} from '@core/hooks';

export const useMayEditApplicants = () =>
  ENTITIES.applicant.writers.includes(useUser().role);
