import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {User} from '@vereda/domain/records/user';
import {ListCard, Pill} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {toneOf} from '../services/directory';

const INVITATION_LOOKS = {
  pending: {tone: 'warning', icon: 'envelope-o'},
  expired: {tone: 'error', icon: 'clock-o'},
} as const;

interface PersonRowProps {
  user: User;
  hasInvitationExpired: boolean;
}

export function PersonRow({user, hasInvitationExpired}: PersonRowProps) {
  const {t} = useTranslation('people');
  const navigation = useNavigation();
  const role = t(`roles.${user.role}`);
  const isTablet = useIsTablet();
  const invitation = hasInvitationExpired ? 'expired' : 'pending';
  return (
    <ListCard
      avatar={user.name}
      tone={toneOf(user)}
      title={user.name}
      meta={isTablet ? `${role} · ${user.email}` : role}
      pill={
        user.active &&
        user.invited && (
          <Pill
            {...INVITATION_LOOKS[invitation]}
            label={t(`invitation.${invitation}`)}
          />
        )
      }
      onPress={() => navigation.navigate('Person', {id: user.id})}
    />
  );
}
