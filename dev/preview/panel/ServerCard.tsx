import {DAY_MS, HOUR_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {TOWN} from '../../town';
import {Card, Switch} from './controls';
import type {BackOfficeProps} from './useBackOffice';
import {useTownTime} from './useTownTime';

const SKIPS = {
  '+2 min': 2 * MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

export function ServerCard({office, onChange}: BackOfficeProps) {
  const {clockOffsetMs, isRoutingDown} = office;
  const time = useTownTime(clockOffsetMs);
  return (
    <Card
      icon="clock-o"
      title="Clock and routing"
      aside={
        <small>
          {time.format('ddd h:mm A')} in {TOWN.name}
        </small>
      }>
      <div className="actions">
        {Object.entries(SKIPS).map(([label, skipMs]) => (
          <button
            key={label}
            onClick={() => onChange({clockOffsetMs: clockOffsetMs + skipMs})}>
            {label}
          </button>
        ))}
      </div>
      <p>Time passes for the server and every phone, for good.</p>
      <Switch
        label="Routing service"
        isOn={!isRoutingDown}
        onChange={isOn => onChange({isRoutingDown: !isOn})}
      />
    </Card>
  );
}
