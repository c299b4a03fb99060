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

export function FreshnessPill({member, now}: {member: Member; now: number}) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  if (!member.position) {
    return null;
  }
  const {freshness, at} = member.position;
  const word = t(`freshness.${freshness}`);
  const ago = format.relative(at, now);
  // Off shift a phone sends no position, however good its signal.
  const aged = member.isOnShift
    ? `${word} · ${ago}`
    : t('member.lastPosition', {ago});
  return (
    <Pill
      {...FRESHNESS_LOOKS[freshness]}
      label={freshness === 'live' ? word : aged}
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
