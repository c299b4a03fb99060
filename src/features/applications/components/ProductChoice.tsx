import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import type {Product} from '@vereda/domain/records/product';
import {
  AppText,
  Field,
  Icon,
  IconTile,
  PRODUCT_ICONS,
  SelectField,
  Stack,
} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';
import {useRateText} from '../hooks/useRateText';

const MOST_IN_VIEW = 4;

interface ProductChoiceProps {
  products: Product[];
  value: Product | undefined;
  onChange: (productId: string) => void;
  error?: string;
}

export function ProductChoice({
  products,
  value,
  onChange,
  error,
}: ProductChoiceProps) {
  const {t} = useTranslation('applications');
  const rateText = useRateText();
  const label = t('start.product');
  const describe = ({type, rate}: Product) =>
    type === 'loan' && rate ? rateText(rate) : t(`productTypes.${type}`);

  if (products.length > MOST_IN_VIEW) {
    return (
      <SelectField
        label={label}
        error={error}
        value={value?.id}
        onChange={onChange}
        options={products.map(product => ({
          value: product.id,
          label: product.name,
          description: describe(product),
        }))}
      />
    );
  }
  return (
    <Field label={label} error={error}>
      <Stack gap="sm" role="radiogroup" aria-label={label}>
        {products.map(product => {
          const isChosen = product.id === value?.id;
          return (
            <Pressable
              key={product.id}
              role="radio"
              aria-label={product.name}
              aria-checked={isChosen}
              accessibilityHint={describe(product)}
              onPress={() => onChange(product.id)}
              style={({pressed}) => [
                styles.option,
                isChosen && styles.chosen,
                pressed && styles.pressed,
              ]}>
              <IconTile icon={PRODUCT_ICONS[product.type]} />
              <Stack gap="none" fill>
                <AppText variant="strong">{product.name}</AppText>
                <AppText variant="meta" tone="secondary">
                  {describe(product)}
                </AppText>
              </Stack>
              <Icon
                name={isChosen ? 'check-circle' : 'circle-thin'}
                size={24}
                color={isChosen ? colors.primary : colors.outline}
              />
            </Pressable>
          );
        })}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.group,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  pressed: {backgroundColor: colors.primarySoft},
});
