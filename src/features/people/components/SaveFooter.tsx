import type {ComponentProps} from 'react';
import {Button, FieldError} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';

interface SaveFooterProps extends ComponentProps<typeof Button> {
  error: unknown;
}

export function SaveFooter({error, ...button}: SaveFooterProps) {
  const errorText = useErrorText();
  return (
    <>
      <FieldError error={error ? errorText(error) : undefined} />
      <Button {...button} />
    </>
  );
}
