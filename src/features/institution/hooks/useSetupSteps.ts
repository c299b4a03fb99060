import {useNavigation} from '@react-navigation/native';
import {useInstitution, useRecords} from '@core/hooks';
import {currentVersion} from '@vereda/domain/forms/versions';
import type {Product} from '@vereda/domain/records/product';
import {useConnections} from './useCore';

/** What stands between an empty database and a first decision, in the order to do it. */
export function useSetupSteps(onNewProduct: () => void) {
  const {navigate} = useNavigation();
  const {unchosen = []} = useInstitution();
  const {connections} = useConnections();
  const templates = useRecords('formTemplate');
  const hasTeam = useRecords('team').length > 0;
  const roles = new Set(useRecords('user').map(({role}) => role));
  // A lender that has agents and no team or supervisor has chosen so.
  const hasAgent = roles.has('agent');

  const hasForm = ({id}: Product) => Boolean(currentVersion(templates, id));
  const progressOf = (each: Product) =>
    Number(hasForm(each)) + Number(each.coreProductCode !== '');
  const [furthest] = [...useRecords('product')].sort(
    (a, b) => progressOf(b) - progressOf(a),
  );
  const withProduct = (open: (id: string) => void) => () =>
    furthest ? open(furthest.id) : onNewProduct();

  return [
    {
      name: 'region',
      icon: 'globe',
      isDone: !unchosen.includes('timeZone') && !unchosen.includes('currency'),
      open: () => navigate('InstitutionRegion'),
    },
    {
      name: 'consent',
      icon: 'check-square-o',
      isDone: !unchosen.includes('consentText'),
      open: () => navigate('ConsentWording'),
    },
    {
      name: 'core',
      icon: 'plug',
      // Only the server knows, and a lender at work must not be asked meanwhile.
      isDone: connections?.length !== 0,
      open: () => navigate('CoreConnection', {}),
    },
    {
      name: 'form',
      icon: 'file-text-o',
      isDone: Boolean(furthest && hasForm(furthest)),
      open: withProduct(id => navigate('Product', {id})),
    },
    {
      name: 'terms',
      icon: 'university',
      isDone: Boolean(furthest?.coreProductCode),
      open: withProduct(productId => navigate('ProductTerms', {productId})),
    },
    {
      name: 'team',
      icon: 'users',
      isDone: hasTeam || hasAgent,
      open: () => navigate('TeamForm'),
    },
    {
      name: 'supervisor',
      icon: 'id-badge',
      isDone: roles.has('supervisor') || hasAgent,
      open: () => navigate('PersonForm', {role: 'supervisor'}),
    },
    {
      name: 'agent',
      icon: 'user-plus',
      isDone: hasAgent,
      open: () => navigate('PersonForm'),
    },
  ] as const;
}
