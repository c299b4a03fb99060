import {useTranslation} from 'react-i18next';
import type {AgentTrail} from '@vereda/domain/supervision/wire';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {DetailRow, SettingsGroup} from '@shared/components';
import {useFormat} from '@shared/format';

export function TrailGaps({gaps, mocked, jumps}: AgentTrail) {
  const {t} = useTranslation('supervision');
  const {time, duration} = useFormat();
  if (gaps.length + mocked + jumps === 0) {
    return null;
  }
  return (
    <SettingsGroup title={t('day.gaps')} note={t('day.gapsHint')}>
      {gaps.map(({from, to}) => (
        <DetailRow
          key={to.at}
          label={`${time(from.at)} – ${time(to.at)}`}
          value={duration(
            (Date.parse(to.at) - Date.parse(from.at)) / MINUTE_MS,
          )}
        />
      ))}
      {mocked > 0 && <DetailRow label={t('day.mocked')} value={mocked} />}
      {jumps > 0 && <DetailRow label={t('day.jumps')} value={jumps} />}
    </SettingsGroup>
  );
}
