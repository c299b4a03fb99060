import {useTranslation} from 'react-i18next';
import {Pill} from '@shared/components';
import {useFormat} from '@shared/format';
import type {Member} from '../hooks/useRoster';
import {FRESHNESS_LOOKS} from '../services/looks';

export const LOW_BATTERY = 20;
const BATTERY_ICONS = [
  'battery-0',
  'battery-1',
  'battery-2',
  'battery-3',
  'battery-4',
] as const;

interface FreshnessPillProps {
  position: NonNullable<Member['position']>;
  now: number;
}

export function FreshnessPill({
  position: {freshness, at},
  now,
}: FreshnessPillProps) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  const word = t(`freshness.${freshness}`);
  return (
    <Pill
      {...FRESHNESS_LOOKS[freshness]}
      label={
        freshness === 'live' ? word : `${word} · ${format.relative(at, now)}`
      }
    />
  );
}

export function BatteryPill({battery}: {battery: number}) {
  const {t} = useTranslation('supervision');
  return (
    <Pill
      tone={battery <= LOW_BATTERY ? 'error' : 'neutral'}
      icon={BATTERY_ICONS[Math.round(battery / 25)]}
      label={t('member.battery', {percent: Math.round(battery)})}
    />
  );
}
