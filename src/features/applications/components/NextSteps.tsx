import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {retryFailedApplication} from '@vereda/domain/supervision/wire';
import {useRecord, useServerCommand, useWorkspace} from '@core/hooks';
import {useOpenApplication} from '@features/applicants';
import {Button, FieldError, Stack, type Action} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useCopy} from '../hooks/useCopy';
import type {Standing} from '../hooks/useStanding';
import {retry} from '../services/commands';

interface NextStepsProps {
  application: Application;
  standing: Standing;
  isOwn: boolean;
}

/** What can be done about an outcome, the likeliest cure first. */
export function NextSteps({application, standing, isOwn}: NextStepsProps) {
  const {t} = useTranslation('applications');
  const workspace = useWorkspace();
  const trySaving = useTrySaving();
  const errorText = useErrorText();
  const open = useOpenApplication();
  // A refused application goes when its copy is submitted, so Back must not lead to it.
  const openCopy = useOpenApplication(standing.refusal ? 'replace' : 'push');
  const copy = useCopy(application, openCopy);
  const serverRetry = useServerCommand(retryFailedApplication);
  const original = useRecord('application', application.replaces);
  const {id, status, failure} = application;
  const {mayRetry, mayCopy, draftCopy, successor} = standing;

  const steps: Action[] = [];
  if (mayRetry) {
    steps.push({
      icon: 'refresh',
      label: t('actions.retry'),
      onPress: () =>
        isOwn
          ? trySaving(() => retry(workspace, id))
          : serverRetry.run({params: {id}}),
    });
  }
  if (mayCopy && isOwn) {
    steps.push(
      draftCopy
        ? {
            icon: 'pencil',
            label: t('copy.continue'),
            onPress: () => openCopy(draftCopy),
          }
        : {icon: 'clone', label: t('copy.action'), onPress: copy},
    );
  }
  if (failure?.code === 'core_rejected') {
    steps.reverse();
  }
  if (successor) {
    steps.push({
      label: t('outcome.openSuccessor'),
      onPress: () => open(successor),
    });
  } else if (original && failure?.code === 'original_has_account') {
    steps.push({
      label: t('outcome.openOriginal'),
      onPress: () => open(original),
    });
  }
  if (steps.length === 0) {
    return null;
  }

  const isUrgent = mayRetry || (mayCopy && status !== 'declined');
  return (
    <Stack gap="sm">
      {steps.map((step, position) => (
        <Button
          key={step.label}
          {...step}
          variant={isUrgent && position === 0 ? 'primary' : 'secondary'}
        />
      ))}
      {serverRetry.error && <FieldError error={errorText(serverRetry.error)} />}
    </Stack>
  );
}
