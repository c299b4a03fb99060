import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {
  colors,
  radius,
  shadows,
  sizes,
  spacing,
  type Tone,
} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon, type IconName} from '../base/Icon';
import {IconTile} from '../base/IconTile';
import {Divider, Stack} from '../base/layout';
import {useGuardedPress} from '../buttons/useGuardedPress';
import {GroupLabel} from './GroupLabel';

interface SettingsGroupProps {
  title?: string;
  /** Small print under the group. */
  note?: string;
  /** Settings, switch or detail rows. */
  children: ReactNode;
}

export function SettingsGroup({title, note, children}: SettingsGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack>
      {title ? <GroupLabel title={title} /> : null}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {note ? (
        <AppText variant="meta" tone="secondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </Stack>
  );
}

interface SettingsRowProps {
  label: string;
  help?: string;
  value?: string;
  icon?: IconName;
  /** `error` also colours the label, for a destructive row. */
  tone?: Tone;
  right?: ReactNode;
  /** It acts at once instead of leading somewhere, so it has no arrow. */
  instant?: boolean;
  onPress?: () => unknown;
}

export function SettingsRow({
  label,
  help,
  value,
  icon,
  tone,
  right,
  instant,
  onPress,
}: SettingsRowProps) {
  const {press} = useGuardedPress(onPress);
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={32} />}
      <Stack gap="xxs" fill>
        <AppText variant="strong" tone={tone === 'error' ? tone : 'default'}>
          {label}
        </AppText>
        {help ? (
          <AppText variant="meta" tone="secondary">
            {help}
          </AppText>
        ) : null}
      </Stack>
      {value ? (
        <AppText tone="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {right}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={press}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      {content}
      {!instant && <Icon name="angle-right" color={colors.outline} />}
    </Pressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.group,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  note: {marginTop: -spacing.xs, paddingHorizontal: spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: {backgroundColor: colors.primaryTint},
  value: {maxWidth: '45%'},
});
