import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Place, Ranked} from '@vereda/domain/metrics/wire';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';
import {useRecord} from '@core/hooks';
import {AppText, Avatar, ProgressBar, Row, Stack} from '@shared/components';
import {colors, radius, sizes, spacing} from '@shared/constants/theme';
import {useBasisText} from '../hooks/useBasisText';
import {useValueText} from '../hooks/useValueText';

interface RankingRowProps {
  definition: MetricDefinition;
  by: Ranked;
  place: Place;
  /** All that are ranked. The largest value fills the bar. */
  places: Place[];
  onPress: () => void;
}

export function RankingRow({
  definition,
  by,
  place,
  places,
  onPress,
}: RankingRowProps) {
  const {t} = useTranslation('metrics');
  const {valueText} = useValueText(definition);
  const basis = useBasisText(definition)(place);
  const agent = useRecord('user', place.id);
  const named = useRecord('team', place.id) ?? agent;
  const name = named && !agent?.erased ? named.name : t('scope.formerAgent');
  const full =
    definition.aggregate === 'rate'
      ? 1
      : places.reduce((most, {value}) => Math.max(most, Number(value)), 0);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <AppText
        variant="label"
        tone="secondary"
        align="center"
        tabular
        style={styles.rank}>
        {place.rank}
      </AppText>
      <Avatar name={name} size={36} tone={by === 'agent' ? 'info' : 'accent'} />
      <Stack fill gap="xs">
        <Row wrap gap="none" align="flex-end" style={styles.words}>
          <AppText variant="strong" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="label" tabular>
            {valueText(place.value)}
          </AppText>
        </Row>
        <View aria-hidden>
          <ProgressBar label={name} value={Number(place.value) / full} />
        </View>
        {basis ? (
          <AppText variant="meta" tone="secondary" tabular>
            {basis}
          </AppText>
        ) : null}
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    padding: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radius.group,
  },
  pressed: {backgroundColor: colors.pressed},
  rank: {minWidth: spacing.lg, flexShrink: 0},
  words: {columnGap: spacing.sm},
  // A long name wraps beside its figure, unless that leaves it too little room.
  name: {flexGrow: 1, flexBasis: '50%'},
});
