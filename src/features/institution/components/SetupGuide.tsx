import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  HeroCard,
  Pill,
  Row,
  SettingsRow,
  Sheet,
  Stack,
} from '@shared/components';
import {useSetupSteps} from '../hooks/useSetupSteps';

/** Leads a new institution to its first application, and then is gone. */
export function SetupGuide({onNewProduct}: {onNewProduct: () => void}) {
  const {t} = useTranslation('institution');
  const steps = useSetupSteps(onNewProduct);
  const [isListing, setIsListing] = useState(false);
  const next = steps.find(({isDone}) => !isDone);
  if (!next) {
    return null;
  }

  return (
    <>
      <HeroCard
        eyebrow={t('setup.position', {
          position: steps.indexOf(next) + 1,
          total: steps.length,
        })}
        title={t(`setup.steps.${next.name}.title`)}
        meta={t(`setup.steps.${next.name}.why`)}>
        <Row wrap>
          <Button
            variant="inverse"
            icon={next.icon}
            label={t('setup.start')}
            onPress={next.open}
          />
          <Button label={t('setup.all')} onPress={() => setIsListing(true)} />
        </Row>
      </HeroCard>
      <Sheet
        visible={isListing}
        title={t('setup.title')}
        onClose={() => setIsListing(false)}>
        <Stack gap="none">
          {steps.map(({name, icon, isDone, open}) => {
            const label = t(`setup.steps.${name}.title`);
            return isDone ? (
              <SettingsRow
                key={name}
                icon="check"
                tone="success"
                label={label}
                right={<Pill tone="success" label={t('actions.done')} />}
              />
            ) : (
              <SettingsRow
                key={name}
                icon={icon}
                label={label}
                onPress={() => {
                  setIsListing(false);
                  open();
                }}
              />
            );
          })}
        </Stack>
      </Sheet>
    </>
  );
}
