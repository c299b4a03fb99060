import type {ReactNode} from 'react';
import {
  AppText,
  Button,
  Card,
  FieldError,
  IconTile,
  Page,
  Row,
  type IconName,
} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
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
  submission: {submit, isBusy, error},
  after,
  children,
}: AccountPageProps) {
  const errorText = useErrorText();
  return (
    <Page
      title={title}
      footer={
        <>
          <FieldError error={error ? errorText(error) : undefined} />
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
