import {useEffect} from 'react';
import {useDevice, useRecords} from '@core/hooks';
import {prepareSearch} from '../services/directory';

const PREPARED_AT_ONCE = 500;

/** The applicants, readied for search a few at a time so that no keystroke pays for them all. */
export function useDirectory() {
  const {clock} = useDevice();
  const applicants = useRecords('applicant');
  useEffect(() => {
    let stop = () => {};
    function prepareFrom(first: number) {
      const next = first + PREPARED_AT_ONCE;
      prepareSearch(applicants.slice(first, next));
      if (next < applicants.length) {
        stop = clock.after(0, () => prepareFrom(next));
      }
    }
    prepareFrom(0);
    return () => stop();
  }, [applicants, clock]);
  return applicants;
}
