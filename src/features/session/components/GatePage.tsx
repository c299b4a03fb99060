import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Logo, Page, Stack} from '@shared/components';
import {sizes, spacing} from '@shared/constants/theme';

interface GatePageProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The frame of every screen that stands before the user's work. */
export function GatePage({title, subtitle, children}: GatePageProps) {
  return (
    <Page>
      <Stack gap="lg" justify="center" style={styles.column}>
        <Stack gap="xs" align="center">
          <Logo size={64} />
          <AppText
            role="heading"
            aria-level={1}
            variant="display"
            align="center"
            style={styles.title}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText tone="secondary" align="center">
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        {children}
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialog,
  },
  title: {marginTop: spacing.sm},
});
