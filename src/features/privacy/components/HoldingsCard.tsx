import {useTranslation} from 'react-i18next';
import type {Holdings} from '@vereda/domain/privacy/wire';
import {AppText, Banner, Divider, Row, Stack} from '@shared/components';
import {IdentityCard} from './IdentityCard';

const COUNTED = ['applications', 'attachments', 'visits'] as const;

export function HoldingsCard({holdings}: {holdings: Holdings}) {
  const {t} = useTranslation('privacy');
  const {idNumber, undecided, coreRefs} = holdings;
  const [name = '', ...otherNames] = holdings.names;

  return (
    <>
      <IdentityCard name={name} idNumber={idNumber}>
        <Divider />
        <Row wrap justify="space-around">
          {COUNTED.map(kind => (
            <Stack key={kind} gap="none" align="center">
              <AppText variant="figure" tabular>
                {holdings[kind]}
              </AppText>
              <AppText variant="meta" tone="secondary">
                {t(`holdings.${kind}`, {count: holdings[kind]})}
              </AppText>
            </Stack>
          ))}
        </Row>
      </IdentityCard>
      {otherNames.length > 0 && (
        <Banner
          tone="warning"
          title={t('holdings.otherNames', {names: otherNames.join(', ')})}
          message={t('holdings.otherNamesHint')}
        />
      )}
      {undecided > 0 && (
        <Banner
          tone="warning"
          title={t('holdings.undecided', {count: undecided})}
          message={t('holdings.undecidedHint')}
        />
      )}
      {coreRefs.length > 0 && (
        <Banner
          tone="info"
          icon="bank"
          title={t('holdings.coreRefs', {refs: coreRefs.join(', ')})}
          message={t('holdings.coreRefsHint', {count: coreRefs.length})}
        />
      )}
    </>
  );
}
