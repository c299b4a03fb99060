import {useTranslation} from 'react-i18next';
import {useServerCommand} from '@core/hooks';
import {Button, FormProblem, Sheet, useToast} from '@shared/components';
import {
  resendDeliveries,
  type Delivery,
} from '@vereda/domain/integrations/webhooks';
import {DeliveryDetails} from './DeliveryDetails';

interface DeliverySheetProps {
  webhookId: string;
  delivery: Delivery | undefined;
  onClose: () => void;
}

export function DeliverySheet({
  webhookId,
  delivery,
  onClose,
}: DeliverySheetProps) {
  const {t} = useTranslation('integrations');
  const {run, error, reset} = useServerCommand(resendDeliveries);
  const toast = useToast();

  function close() {
    reset();
    onClose();
  }

  async function resend(deliveryId: string) {
    const reply = await run({params: {id: webhookId}, body: {deliveryId}});
    if (reply) {
      toast(t('log.resent', {count: reply.resent}));
      close();
    }
  }

  return (
    <Sheet
      visible={Boolean(delivery)}
      onClose={close}
      title={t('log.delivery')}
      footer={
        <>
          <FormProblem error={error} />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('log.resend')}
            onPress={() => delivery && resend(delivery.id)}
          />
        </>
      }>
      {delivery && <DeliveryDetails delivery={delivery} />}
    </Sheet>
  );
}
