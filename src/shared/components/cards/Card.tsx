import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View, type ViewProps} from 'react-native';
import {
  colors,
  radius,
  shadows,
  spacing,
  type Space,
} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Row} from '../base/layout';

interface CardProps extends ViewProps {
  title?: string;
  /** Beside the title. */
  right?: ReactNode;
  gap?: Space;
  onPress?: () => void;
}

export function Card({
  title,
  right,
  gap = 'md',
  onPress,
  style,
  children,
  ...view
}: CardProps) {
  const look = [styles.card, {gap: spacing[gap]}, style];
  const content = (
    <>
      {title ? (
        <Row justify="space-between">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {right}
        </Row>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      {...view}
      onPress={() => onPress()}
      style={({pressed}) => [look, pressed && styles.pressed]}>
      {content}
    </Pressable>
  ) : (
    <View {...view} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  pressed: {backgroundColor: colors.primaryTint},
});
