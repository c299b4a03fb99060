import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing, tones} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon} from '../base/Icon';
import {Stack} from '../base/layout';

const DOTS = {
  done: {fill: colors.success, icon: 'check'},
  current: {fill: colors.primary, icon: 'circle'},
  failed: {fill: colors.error, icon: 'times'},
  upcoming: {fill: colors.border, icon: 'circle'},
} as const;

export interface TimelineItem {
  title: string;
  meta?: string;
  state: keyof typeof DOTS;
}

export function Timeline({items}: {items: readonly TimelineItem[]}) {
  return (
    <View role="list">
      {items.map(({title, meta, state}, index) => {
        const continues = index < items.length - 1;
        return (
          <View key={index} role="listitem" style={styles.item}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  {backgroundColor: DOTS[state].fill},
                  state === 'current' && styles.halo,
                ]}>
                <Icon
                  name={DOTS[state].icon}
                  size={10}
                  color={colors.onPrimary}
                />
              </View>
              {continues && <View style={styles.line} />}
            </View>
            <Stack gap="none" fill style={continues && styles.spaced}>
              <AppText
                variant={state === 'upcoming' ? 'body' : 'strong'}
                tone={state === 'upcoming' ? 'muted' : 'default'}>
                {title}
              </AppText>
              {meta ? (
                <AppText variant="meta" tone="secondary">
                  {meta}
                </AppText>
              ) : null}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: spacing.md},
  rail: {alignItems: 'center'},
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: radius.pill,
  },
  halo: {boxShadow: `0 0 0 4px ${tones.info.tint}`},
  line: {flex: 1, width: 2, backgroundColor: colors.border},
  spaced: {paddingBottom: spacing.lg},
});
