import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, spacing, type Tone} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import type {IconName} from '../base/Icon';
import {IconTile} from '../base/IconTile';
import {Stack} from '../base/layout';
import {Button, type Action} from '../buttons/Button';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

export function NoMatches({hint}: {hint?: string}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('states.noMatches')}
      message={hint ?? t('states.noMatchesHint')}
    />
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  /** The cause is a missing connection, which is no fault. */
  offline?: boolean;
  onRetry?: () => unknown;
}

export function ErrorState({
  title,
  message,
  offline,
  onRetry,
}: ErrorStateProps) {
  const {t} = useTranslation(['common', 'errors']);
  return (
    <EmptyState
      icon={offline ? 'chain-broken' : 'exclamation-triangle'}
      tone={offline ? 'warning' : 'error'}
      title={title ?? t(offline ? 'states.offline' : 'states.failed')}
      message={
        message ?? t(offline ? 'errors:unreachable' : 'states.failedHint')
      }
      action={
        onRetry && {
          label: t('actions.tryAgain'),
          icon: 'refresh',
          onPress: onRetry,
        }
      }
    />
  );
}

export function LoadingState({message}: {message?: string}) {
  const {t} = useTranslation();
  return (
    <View aria-live="polite" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText tone="secondary" align="center">
        {message ?? t('states.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  words: {maxWidth: 320},
});
