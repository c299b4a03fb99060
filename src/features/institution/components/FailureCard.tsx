import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRecord, useUserNames} from '@core/hooks';
import {AppText, Button, Card, IconTile, Row, Stack} from '@shared/components';
import {useFormat} from '@shared/format';
import type {FailedApplication} from '@vereda/domain/coreBanking/wire';
import {
  connectionFor,
  type Connection,
} from '@vereda/domain/coreBanking/connection';
import {CoreSaid} from './CoreSaid';

interface FailureCardProps {
  failure: FailedApplication;
  connections: Connection[];
}

export function FailureCard({failure, connections}: FailureCardProps) {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const navigation = useNavigation();
  const {code, at, detail, productId, agentId} = failure;
  const product = useRecord('product', productId);
  const nameOf = useUserNames();
  const connection = product && connectionFor(product, connections);

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon="exclamation-triangle" tone="error" />
        <Stack gap="xxs" fill>
          <AppText variant="title">{t(`causes.${code}.title`)}</AppText>
          <AppText variant="meta" tone="secondary">
            {[product?.name, nameOf(agentId), format.time(at)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </Stack>
      </Row>
      <AppText>{t(`causes.${code}.advice`)}</AppText>
      {code !== 'core_not_connected' && <CoreSaid detail={detail} />}
      {(code === 'core_not_connected' || code === 'core_misconfigured') && (
        <Row wrap>
          {code === 'core_misconfigured' && connection && (
            <Button
              fill
              compact
              variant="secondary"
              label={t('failures.openConnection')}
              onPress={() =>
                navigation.navigate('CoreConnection', {id: connection.id})
              }
            />
          )}
          <Button
            fill
            compact
            variant="secondary"
            label={t('failures.openProduct')}
            onPress={() => navigation.navigate('ProductTerms', {productId})}
          />
        </Row>
      )}
    </Card>
  );
}
