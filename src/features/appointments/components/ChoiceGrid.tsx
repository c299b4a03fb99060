import {Pressable, StyleSheet, View} from 'react-native';
import {AppText, Field, Row} from '@shared/components';
import {colors, radius, sizes, spacing} from '@shared/constants/theme';

interface ChoiceGridProps<Value> {
  label: string;
  columns: number;
  choices: readonly Value[];
  textOf: (choice: Value) => string;
  value: Value | undefined;
  onChange: (choice: Value) => void;
}

export function ChoiceGrid<Value extends string | number>({
  label,
  columns,
  choices,
  textOf,
  value,
  onChange,
}: ChoiceGridProps<Value>) {
  return (
    <Field label={label}>
      <Row
        wrap
        role="radiogroup"
        aria-label={label}
        gap="none"
        align="stretch"
        style={styles.grid}>
        {choices.map(choice => (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={choice === value}
            onPress={() => onChange(choice)}
            style={[
              styles.target,
              {width: `${Math.floor(1000 / columns) / 10}%`},
            ]}>
            {({pressed}) => (
              <View
                style={[
                  styles.cell,
                  pressed && styles.pressed,
                  choice === value && styles.chosen,
                ]}>
                <AppText
                  variant="caption"
                  tone={choice === value ? 'inverse' : 'default'}
                  align="center"
                  maxFontSizeMultiplier={1.5}
                  style={styles.text}>
                  {textOf(choice)}
                </AppText>
              </View>
            )}
          </Pressable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {margin: -spacing.xxs},
  target: {minHeight: sizes.touch, padding: spacing.xxs},
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.page,
  },
  text: {fontSize: 13},
  pressed: {backgroundColor: colors.primarySoftPressed},
  chosen: {backgroundColor: colors.primary},
});
