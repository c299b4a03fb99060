import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Checkbox, Field} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';

interface ConsentCardProps {
  wording: string;
  value: boolean;
  onChange: (agrees: boolean) => void;
  error?: string;
}

export function ConsentCard({wording, ...checkbox}: ConsentCardProps) {
  const {t} = useTranslation('applications');
  return (
    <Card gap="xs">
      <Field label={t('consent.title')}>
        <AppText style={styles.wording}>{wording}</AppText>
      </Field>
      <Checkbox {...checkbox} label={t('consent.agrees')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  wording: {
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radius.group,
    backgroundColor: colors.page,
  },
});
