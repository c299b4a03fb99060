import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Avatar, Card, Row, Stack} from '@shared/components';

interface IdentityCardProps {
  name: string;
  idNumber: string;
  children?: ReactNode;
}

export function IdentityCard({name, idNumber, children}: IdentityCardProps) {
  const {t} = useTranslation('applicants');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={48} />
        <Stack gap="xxs" fill>
          <AppText variant="header">{name}</AppText>
          <AppText variant="meta" tone="secondary">
            {t('idLine', {idNumber})}
          </AppText>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
