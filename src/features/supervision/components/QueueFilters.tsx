import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {APPLICATION_STATUSES} from '@vereda/domain/records/application';
import {APPOINTMENT_STATUSES} from '@vereda/domain/records/appointment';
import {
  ChipRow,
  FilterChips,
  Row,
  SearchField,
  Stack,
} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import type {Queue} from '../hooks/useQueue';
import {useAgents} from '../hooks/useTeam';
import type {QueueTag} from '../services/queue';
import {ChoiceChip} from './ChoiceChip';

const CALLS_FOR_ACTION: QueueTag[] = ['error', 'referred'];

export function QueueFilters({queue}: {queue: Queue}) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  const agents = useAgents().all;
  const {filter, change, counts, days, now} = queue;

  const statuses = [
    ...APPLICATION_STATUSES.map(value => ({
      value,
      label: t(`applicationStatus.${value}`),
    })),
    ...APPOINTMENT_STATUSES.map(value => ({
      value,
      label: t(`appointmentStatus.${value}`),
    })),
  ];
  const chips = [
    {value: 'all', label: t('filters.all')} as const,
    {
      value: 'flagged',
      label: t('queue.flagged'),
      icon: 'flag',
      tone: 'warning',
    } as const,
    ...CALLS_FOR_ACTION.flatMap(tag =>
      statuses.filter(({value}) => value === tag),
    ),
    ...statuses.filter(({value}) => !CALLS_FOR_ACTION.includes(value)),
  ]
    .map(chip => ({...chip, count: counts.get(chip.value) ?? 0}))
    .filter(
      ({value, count}) => count > 0 || value === 'all' || value === filter.tag,
    );

  return (
    <Stack gap="xs">
      <Row wrap gap="none" style={styles.finders}>
        <Stack style={styles.search}>
          <SearchField
            label={t('filters.search')}
            value={filter.query}
            onChangeText={query => change({query})}
          />
        </Stack>
        <Stack style={styles.choices}>
          <ChipRow>
            <ChoiceChip
              icon="user"
              title={t('queue.agent')}
              anyLabel={t('queue.allAgents')}
              values={agents.map(({id}) => id)}
              labelOf={id =>
                agents.find(agent => agent.id === id)?.name ?? t('queue.agent')
              }
              value={filter.agentId}
              onChange={agentId => change({agentId})}
            />
            <ChoiceChip
              icon="calendar"
              title={t('queue.day')}
              anyLabel={t('queue.anyDay')}
              values={days}
              labelOf={day => format.dayLabel(day, now)}
              value={filter.day}
              onChange={day => change({day})}
            />
          </ChipRow>
        </Stack>
      </Row>
      <FilterChips
        label={t('filters.status')}
        options={chips}
        value={filter.tag}
        onChange={tag => change({tag})}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  finders: {rowGap: spacing.xs, columnGap: spacing.md},
  search: {flexGrow: 1, flexBasis: 280},
  choices: {maxWidth: '100%'},
});
