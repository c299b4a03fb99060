import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useInstitution} from '@core/hooks';
import {Pill, SettingsGroup, SettingsRow} from '@shared/components';
import {useFormat} from '@shared/format';
import {useOpenRequestCount} from '../hooks/useOpenRequestCount';
import {zoneOption} from '../services/zones';

const GROUPS = [
  {
    name: 'settings',
    tone: 'info',
    links: [
      {route: 'InstitutionRegion', icon: 'globe'},
      {route: 'FieldWork', icon: 'map-o'},
    ],
  },
  {
    name: 'privacy',
    tone: 'success',
    links: [
      {route: 'ConsentWording', icon: 'check-square-o'},
      {route: 'DeletionRequests', icon: 'eraser'},
      {route: 'AuditLog', icon: 'history'},
    ],
  },
  {
    name: 'integrations',
    tone: 'accent',
    links: [
      {route: 'Webhooks', icon: 'bolt'},
      {route: 'ApiKeys', icon: 'key'},
      {route: 'Exports', icon: 'download'},
    ],
  },
] as const;

export function InstitutionLinks() {
  const {t} = useTranslation('institution');
  const {t: zoneText} = useTranslation('zones');
  const navigation = useNavigation();
  const format = useFormat();
  const {
    timeZone,
    currency,
    numberFormat,
    shiftCutoff,
    unchosen = [],
  } = useInstitution();
  const requests = useOpenRequestCount();
  const current = {
    zone: zoneOption(timeZone, zoneText).label,
    currency,
    numberFormat,
    time: format.clock(shiftCutoff),
  };

  const isUnset = (route: string) =>
    (route === 'InstitutionRegion' && unchosen.includes('timeZone')) ||
    (route === 'ConsentWording' && unchosen.includes('consentText'));

  return GROUPS.map(({name, tone, links}) => (
    <SettingsGroup key={name} title={t(`hub.${name}`)}>
      {links.map(({route, icon}) => (
        <SettingsRow
          key={route}
          icon={icon}
          tone={isUnset(route) ? 'warning' : tone}
          label={t(`links.${route}.label`)}
          help={
            isUnset(route)
              ? t('hub.unchosen')
              : t(`links.${route}.help`, current)
          }
          right={
            route === 'DeletionRequests' &&
            requests > 0 && (
              <Pill tone="warning" label={format.number(requests)} />
            )
          }
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </SettingsGroup>
  ));
}
