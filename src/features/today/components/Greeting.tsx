import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {timeOf} from '@vereda/domain/time/calendar';
import {useInstitution, useUser} from '@core/hooks';
import {SyncBadge} from '@features/sync';
import {AppText, Row} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';

function partOfDay(time: string) {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:30' ? 'afternoon' : 'evening';
}

export function Greeting({now}: {now: number}) {
  const {t} = useTranslation('today');
  const format = useFormat();
  const [name = ''] = useUser().name.split(' ');
  const time = timeOf(now, useInstitution().timeZone);
  return (
    <View>
      <Row justify="space-between" style={styles.dateLine}>
        <AppText variant="label" tone="secondary">
          {format.day(now, 'long')}
        </AppText>
        <SyncBadge />
      </Row>
      <AppText role="heading" variant="display">
        {t(`greeting.${partOfDay(time)}`, {name})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The badge's touch target is larger than the badge.
  dateLine: {marginVertical: -spacing.xs, marginRight: -spacing.sm},
});
