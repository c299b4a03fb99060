import type {ReactNode} from 'react';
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
import {Avatar} from '../base/Avatar';
import {Icon, type IconName} from '../base/Icon';
import {IconTile} from '../base/IconTile';
import {Row} from '../base/layout';

interface ListCardProps {
  title: string;
  meta?: string;
  /** The row leads with a tile of this icon, this name's initials, or `leading`. */
  icon?: IconName;
  avatar?: string;
  leading?: ReactNode;
  tone?: Tone;
  pill?: ReactNode;
  /** An amount or a time. */
  value?: string;
  /** Buttons of its own, beside the part that is pressed. */
  actions?: ReactNode;
  /** Buttons with words, under the part that is pressed. */
  footer?: ReactNode;
  onPress?: () => void;
  /** More lines, under the meta line. */
  children?: ReactNode;
}

export function ListCard({
  title,
  meta,
  icon,
  avatar,
  leading,
  tone,
  pill,
  value,
  actions,
  footer,
  onPress,
  children,
}: ListCardProps) {
  const figure = value ? (
    <AppText variant="label" tabular style={styles.value}>
      {value}
    </AppText>
  ) : null;

  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      {avatar !== undefined && <Avatar name={avatar} tone={tone} />}
      <View style={styles.words}>
        <Row justify="space-between">
          <AppText variant="title">{title}</AppText>
          {!pill && figure}
        </Row>
        {meta ? (
          <AppText variant="meta" tone="secondary">
            {meta}
          </AppText>
        ) : null}
        {pill ? (
          <Row wrap gap="xs" style={styles.status}>
            {pill}
            {figure}
          </Row>
        ) : null}
        {children}
      </View>
      {onPress && !actions && !value && (
        <View style={styles.chevron}>
          <Icon name="angle-right" color={colors.outline} />
        </View>
      )}
    </>
  );
  const main = [styles.main, Boolean(actions) && styles.besideActions];

  return (
    <View style={styles.card}>
      <Row gap="none" align="stretch" style={styles.body}>
        {onPress ? (
          <Pressable
            role="button"
            onPress={() => onPress()}
            style={({pressed}) => [main, pressed && styles.pressed]}>
            {content}
          </Pressable>
        ) : (
          <View style={main}>{content}</View>
        )}
        {actions ? (
          <Row gap="none" style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </Row>
      {footer ? (
        <Row wrap justify="flex-end" style={styles.footer}>
          {footer}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  body: {flexGrow: 1},
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
  },
  besideActions: {paddingRight: spacing.xs},
  pressed: {backgroundColor: colors.primaryTint},
  words: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.tile,
  },
  status: {marginTop: 6},
  value: {flexShrink: 0, maxWidth: '100%', marginLeft: 'auto'},
  chevron: {justifyContent: 'center'},
  actions: {paddingRight: spacing.xs},
  footer: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
