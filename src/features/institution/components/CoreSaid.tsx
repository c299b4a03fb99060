import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText, Stack} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';

/** Word for word, to pass on to whoever runs the core. */
export function CoreSaid({detail}: {detail: string}) {
  const {t} = useTranslation('institution');
  if (!detail) {
    return null;
  }
  return (
    <Stack gap="xxs" style={styles.quote}>
      <AppText variant="caption" tone="secondary">
        {t('failures.detail')}
      </AppText>
      <AppText variant="meta" selectable>
        {detail}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: {
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.page,
  },
});
