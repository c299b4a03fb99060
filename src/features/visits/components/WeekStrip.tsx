import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Appointment} from '@vereda/domain/records/appointment';
import {addDays, firstDayOf} from '@vereda/domain/time/calendar';
import {useInstitution} from '@core/hooks';
import {AppText, Button, IconButton, Row} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {useToday} from '../hooks/useToday';
import {visitsOn} from '../services/visitsOn';

const DAYS_IN_WEEK = 7;
const LARGEST_TEXT = 1.2;

interface WeekStripProps {
  day: string;
  onChange: (day: string) => void;
  /** Their days get a dot. */
  visits: readonly Appointment[];
}

export function WeekStrip({day: chosen, onChange, visits}: WeekStripProps) {
  const {t} = useTranslation('appointments');
  const {timeZone} = useInstitution();
  const format = useFormat();
  const today = useToday();
  const monday = firstDayOf(chosen, 'week');
  const week = useMemo(
    () =>
      Array.from({length: DAYS_IN_WEEK}, (_, index) => {
        const day = addDays(monday, index);
        return {day, count: visitsOn(visits, day, timeZone).length};
      }),
    [monday, visits, timeZone],
  );

  function renderDay({day, count}: (typeof week)[number]) {
    const isChosen = day === chosen;
    const resting = day === today ? 'info' : undefined;
    const tone = isChosen ? 'inverse' : resting;
    return (
      <Pressable
        key={day}
        role="radio"
        aria-checked={isChosen}
        aria-label={t('week.visits', {day: format.day(day, 'long'), count})}
        onPress={() => onChange(day)}
        style={({pressed}) => [
          styles.day,
          day === today && styles.today,
          pressed && styles.pressed,
          isChosen && styles.chosen,
        ]}>
        <AppText
          variant="caption"
          tone={tone ?? 'secondary'}
          maxFontSizeMultiplier={LARGEST_TEXT}>
          {format.day(day, 'weekday').replace('.', '')}
        </AppText>
        <AppText
          variant="title"
          tone={tone}
          maxFontSizeMultiplier={LARGEST_TEXT}>
          {Number(day.slice(-2))}
        </AppText>
        <View
          style={[
            styles.dot,
            isChosen && styles.chosenDot,
            count === 0 && styles.noDot,
          ]}
        />
      </Pressable>
    );
  }

  return (
    <View>
      <Row gap="none">
        <AppText variant="strong" style={styles.month}>
          {format.day(chosen, 'month')}
        </AppText>
        {chosen !== today && (
          <Button
            compact
            variant="quiet"
            label={t('calendar.today')}
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('week.previous')}
          onPress={() => onChange(addDays(chosen, -DAYS_IN_WEEK))}
        />
        <IconButton
          icon="chevron-right"
          label={t('week.next')}
          onPress={() => onChange(addDays(chosen, DAYS_IN_WEEK))}
        />
      </Row>
      <Row
        role="radiogroup"
        aria-label={t('week.label')}
        gap="none"
        style={styles.days}>
        {week.map(renderDay)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  month: {flex: 1},
  // In a card, seven days need some of its padding to stay wide enough for a thumb.
  days: {marginHorizontal: -spacing.sm},
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.group,
  },
  today: {backgroundColor: colors.primarySoft},
  pressed: {backgroundColor: colors.primarySoftPressed},
  chosen: {backgroundColor: colors.primary},
  dot: {
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  chosenDot: {backgroundColor: colors.onPrimary},
  noDot: {opacity: 0},
});
