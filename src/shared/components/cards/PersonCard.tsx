import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '@vereda/domain/records/user';
import type {Tone} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Avatar} from '../base/Avatar';
import {Row, Stack} from '../base/layout';
import {Card} from './Card';

interface PersonCardProps {
  user: User;
  teams: readonly {name: string}[];
  tone?: Tone;
  children?: ReactNode;
}

export function PersonCard({user, teams, tone, children}: PersonCardProps) {
  const {t} = useTranslation();
  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={user.name} tone={tone} size={56} />
        <Stack gap="xxs" fill>
          <AppText variant="header">{user.name}</AppText>
          <AppText variant="meta" tone="secondary">
            {[t(`roles.${user.role}`), ...teams.map(({name}) => name)].join(
              ' · ',
            )}
          </AppText>
          <AppText variant="meta" tone="secondary">
            {user.email}
          </AppText>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
