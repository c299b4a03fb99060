import type {ReactNode} from 'react';
import {AppText, Avatar, Card, Row, Stack} from '@shared/components';

interface PersonCardProps {
  name: string;
  detail: string;
  children?: ReactNode;
}

export function PersonCard({name, detail, children}: PersonCardProps) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={48} />
        <Stack gap="xxs" fill>
          <AppText variant="header">{name}</AppText>
          <AppText variant="meta" tone="secondary">
            {detail}
          </AppText>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
