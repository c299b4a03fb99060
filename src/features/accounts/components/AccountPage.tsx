import type {ReactNode} from 'react';
import {
  AppText,
  Button,
  Card,
  FormProblem,
  IconTile,
  Page,
  Row,
  type IconName,
} from '@shared/components';
import type {Submission} from '../hooks/useSubmission';

interface AccountPageProps {
  title: string;
  icon: IconName;
  intro: string;
  submitLabel: string;
  submission: Submission;
  /** Under the card of fields. */
  after?: ReactNode;
  children: ReactNode;
}

export function AccountPage({
  title,
  icon,
  intro,
  submitLabel,
  submission: {submit, isBusy, mistakes, error},
  after,
  children,
}: AccountPageProps) {
  return (
    <Page
      title={title}
      footer={
        <>
          <FormProblem mistakes={mistakes} error={error} />
          <Button label={submitLabel} busy={isBusy} onPress={submit} />
        </>
      }>
      <Card gap="lg">
        <Row gap="md">
          <IconTile icon={icon} />
          <AppText tone="secondary">{intro}</AppText>
        </Row>
        {children}
      </Card>
      {after}
    </Page>
  );
}
