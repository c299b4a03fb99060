import {Pressable, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {User} from '@vereda/domain/records/user';
import type {Detour} from '@vereda/domain/supervision/detour';
import {AppText, Avatar, IconTile, Pill, Row, Stack} from '@shared/components';
import {colors, radius, shadows, spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';

interface CandidateRowProps {
  agent: User;
  detour: Detour;
  isChosen: boolean;
  onChoose: () => void;
}

export function CandidateRow({
  agent: {name, invited},
  detour,
  isChosen,
  onChoose,
}: CandidateRowProps) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  const {addedM, addedLateMin, ownVisits, isOutOfTouch} = detour;
  const mayNotHear = isOutOfTouch || invited;

  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={onChoose}
      style={({pressed}) => [
        styles.card,
        isChosen && styles.chosen,
        pressed && styles.pressed,
      ]}>
      {isChosen ? (
        <IconTile icon="check" />
      ) : (
        <Avatar name={name} tone="neutral" />
      )}
      <Stack gap="xxs" fill>
        <Row justify="space-between" align="flex-start">
          <AppText variant="title">{name}</AppText>
          {addedM !== undefined && (
            <AppText variant="title" tone="info" tabular style={styles.figure}>
              +{format.distance(addedM)}
            </AppText>
          )}
        </Row>
        <AppText variant="meta" tone="secondary">
          {ownVisits > 0
            ? t('reassign.ownVisits', {count: ownVisits})
            : t(addedM === undefined ? 'reassign.noPlace' : 'reassign.free')}
        </AppText>
        {(addedLateMin > 0 || mayNotHear) && (
          <Row wrap gap="xs" style={styles.warnings}>
            {addedLateMin > 0 && (
              <Pill
                tone="warning"
                icon="clock-o"
                label={t('reassign.late', {
                  duration: format.duration(addedLateMin),
                })}
              />
            )}
            {mayNotHear && (
              <Pill
                icon="chain-broken"
                label={t(invited ? 'member.invited' : 'reassign.outOfTouch')}
              />
            )}
          </Row>
        )}
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.clear,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  chosen: {borderColor: colors.primary},
  pressed: {backgroundColor: colors.pressed},
  figure: {flexShrink: 0},
  warnings: {marginTop: spacing.xs},
});
