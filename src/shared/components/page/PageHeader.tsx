import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '@shared/constants/theme';
import {useMeasure} from '@shared/hooks/useMeasure';
import {AppText} from '../base/AppText';
import {Row} from '../base/layout';
import {IconButton} from '../buttons/IconButton';

// Enough for any real name, and a bound on one that is not.
const MOST_LINES = 4;

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** One line, to leave a short page its room. */
  brief: boolean;
  onBack?: () => void;
  right?: ReactNode;
}

export function PageHeader({
  title,
  subtitle,
  brief,
  onBack,
  right,
}: PageHeaderProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [actions, measureActions] = useMeasure();
  const centred = !onBack;
  const text = {
    align: centred ? 'center' : undefined,
    maxFontSizeMultiplier: subtitle ? 1.2 : 1.4,
  } as const;

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <Row gap="none" style={styles.bar}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={t('actions.back')}
            onPress={onBack}
          />
        )}
        {centred && right ? (
          <View style={[styles.counterweight, {maxWidth: actions.width}]} />
        ) : null}
        <View style={[styles.titles, centred && styles.titlesAlone]}>
          <AppText
            {...text}
            role="heading"
            variant={subtitle && !centred ? 'title' : 'header'}
            numberOfLines={brief ? 1 : MOST_LINES}>
            {title}
          </AppText>
          {subtitle && !brief ? (
            <AppText
              {...text}
              variant="meta"
              tone="secondary"
              numberOfLines={MOST_LINES}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <Row gap="none" onLayout={measureActions}>
          {right}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  bar: {minHeight: sizes.header, paddingHorizontal: spacing.xs},
  // Centres a short title, and gives way to a long one.
  counterweight: {flexGrow: 100},
  titles: {flexGrow: 1, flexShrink: 1, padding: spacing.xs},
  titlesAlone: {paddingHorizontal: spacing.md},
});
