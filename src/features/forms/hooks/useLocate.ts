import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '@core/device/context';
import type {Point} from '@vereda/domain/records/values';
import {SECOND_MS} from '@vereda/domain/time/units';
import {useFormat} from '@shared/format';

// With no network to help it, a GPS needs a while to find itself.
const FIX_LIMITS = {timeoutMs: 30 * SECOND_MS, maxAgeMs: 30 * SECOND_MS};

type LocateFailure = 'denied' | 'blocked' | 'noFix';

/** Fills a field with a point: by `locate` from the GPS, or by `place` from anywhere else. */
export function useLocate(onPoint: (point: Point) => void) {
  const {t} = useTranslation('forms');
  const {location} = useDevice();
  const format = useFormat();
  const [accuracyM, setAccuracyM] = useState<number>();
  const [failure, setFailure] = useState<LocateFailure>();

  function place({lat, lng}: Point, withinM?: number) {
    onPoint({lat, lng});
    setAccuracyM(withinM);
    setFailure(undefined);
  }

  async function find(): Promise<LocateFailure | undefined> {
    const permission = await location.requestPermission();
    if (permission !== 'granted') {
      return permission;
    }
    const fix = await location.currentFix(FIX_LIMITS);
    if (!fix) {
      return 'noFix';
    }
    place(fix, fix.accuracyM);
    return undefined;
  }

  return {
    failure,
    locate: () => find().then(setFailure, () => setFailure('noFix')),
    place,
    accuracy: accuracyM
      ? t('geo.accuracy', {distance: format.distance(accuracyM)})
      : undefined,
  };
}
