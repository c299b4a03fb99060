import {Platform, StyleSheet} from 'react-native';
import {AppText, Field} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';

interface CodeTextProps {
  label: string;
  help?: string;
  value: string;
}

/** A value that is to be copied exactly. */
export function CodeText({value, ...field}: CodeTextProps) {
  return (
    <Field {...field}>
      <AppText selectable variant="meta" style={styles.code}>
        {value}
      </AppText>
    </Field>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.inputFill,
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
  },
});
