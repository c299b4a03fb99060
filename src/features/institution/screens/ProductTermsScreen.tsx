import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useInstitution, useRecord, useWorkspace} from '@core/hooks';
import {
  Button,
  Card,
  SelectField,
  SwitchRow,
  TextField,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useForm} from '@shared/hooks/useForm';
import type {ScreenProps} from '@shared/types/navigation';
import {connectionFor} from '@vereda/domain/coreBanking/connection';
import type {Product} from '@vereda/domain/records/product';
import {CoreProductField, TypedCodeField} from '../components/CoreProductField';
import {EditPage} from '../components/EditPage';
import {ProductGone} from '../components/ProductGone';
import {RateCard} from '../components/RateCard';
import {useConnections} from '../hooks/useCore';
import {readTerms, typeTerms} from '../services/termsForm';

function TermsForm({product}: {product: Product}) {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const {records} = useWorkspace();
  const trySaving = useTrySaving();
  const institution = useInstitution();
  const navigation = useNavigation();
  const {connections: listed} = useConnections();
  const connections = listed ?? [];
  const form = useForm(typeTerms(product, institution), typed =>
    readTerms(typed, product, institution),
  );
  const {typed, change} = form;
  const connection = connectionFor(typed, connections);
  const isLoan = product.type === 'loan';
  const code = {
    code: typed.coreProductCode,
    onChange: (coreProductCode: string) => change({coreProductCode}),
  };

  return (
    <EditPage
      title={t('terms.title')}
      subtitle={product.name}
      form={form}
      save={edited => trySaving(() => records.save('product', edited))}>
      <Card gap="lg">
        {connections.length > 0 && (
          <SelectField
            label={t('terms.connection')}
            options={connections.map(({id, name, kind}) => ({
              value: id,
              label: name,
              description: t(`kinds.${kind}.name`),
            }))}
            value={connection?.id}
            onChange={connectionId =>
              // One core's code may mean another product in the next.
              change(
                connection && connectionId !== connection.id
                  ? {connectionId, coreProductCode: ''}
                  : {connectionId},
              )
            }
          />
        )}
        {connection ? (
          <CoreProductField
            key={connection.id}
            connection={connection}
            type={product.type}
            {...code}
          />
        ) : (
          <TypedCodeField help={t('terms.noConnection')} {...code} />
        )}
        {listed?.length === 0 && (
          <Button
            compact
            variant="secondary"
            icon="plug"
            label={t('hub.addConnection')}
            onPress={() => navigation.navigate('CoreConnection', {})}
          />
        )}
      </Card>
      {isLoan && <RateCard form={form} />}
      {(connection?.kind === 'fineract' ||
        product.autoApproveUpTo !== undefined ||
        typed.autoApproves) && (
        <Card>
          <SwitchRow
            label={t('terms.autoApprove')}
            help={t('terms.autoApproveHelp')}
            value={typed.autoApproves}
            onChange={autoApproves => change({autoApproves})}
          />
          {isLoan && typed.autoApproves && (
            <TextField
              label={t('terms.ceiling')}
              help={t('terms.ceilingHelp')}
              prefix={institution.currency}
              inputMode="decimal"
              {...form.text(
                'autoApproveUpTo',
                t('terms.needsCeiling', {
                  example: format.number(1500, institution.currencyDecimals),
                }),
              )}
            />
          )}
        </Card>
      )}
    </EditPage>
  );
}

export function ProductTermsScreen({route}: ScreenProps<'ProductTerms'>) {
  const product = useRecord('product', route.params.productId);
  return product ? <TermsForm product={product} /> : <ProductGone />;
}
