import {Pressable, StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pill} from '@shared/components';
import {sizes, spacing} from '@shared/constants/theme';
import {useSyncState} from '../hooks/useSyncState';

export function SyncBadge() {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const {state, look} = useSyncState();
  const label = t(`badge.${state}`);
  return (
    <Pressable
      role="button"
      aria-label={t('badge.label', {state: label})}
      onPress={() => navigation.navigate('Sync')}
      style={({pressed}) => [styles.target, pressed && styles.pressed]}>
      <Pill label={label} {...look} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  pressed: {opacity: 0.6},
});
