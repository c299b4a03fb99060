import {useTranslation} from 'react-i18next';
import type {Point} from '@vereda/domain/records/values';
import {useDevice} from '@core/hooks';
import {useToast} from '@shared/components';

/** Hands the phone's maps app a point, and nothing about whose it is. */
export function useDirections() {
  const {t} = useTranslation('route');
  const {links} = useDevice();
  const toast = useToast();
  return ({lat, lng}: Point) =>
    links.navigateTo({lat, lng}).catch(() => toast(t('noMapsApp'), 'error'));
}
