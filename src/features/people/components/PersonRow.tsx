import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {User} from '@vereda/domain/records/user';
import {ListCard, Pill} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {toneOf} from '../services/directory';

export function PersonRow({user}: {user: User}) {
  const {t} = useTranslation('people');
  const navigation = useNavigation();
  const role = t(`roles.${user.role}`);
  const isTablet = useIsTablet();
  return (
    <ListCard
      avatar={user.name}
      tone={toneOf(user)}
      title={user.name}
      meta={isTablet ? `${role} · ${user.email}` : role}
      pill={
        user.active &&
        user.invited && (
          <Pill tone="warning" icon="envelope-o" label={t('invitation.pill')} />
        )
      }
      onPress={() => navigation.navigate('Person', {id: user.id})}
    />
  );
}
