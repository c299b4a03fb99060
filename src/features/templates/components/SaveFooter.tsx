import {useTranslation} from 'react-i18next';
import {Button, FieldError, type Action} from '@shared/components';

/** Says that something is wrong, since the input at fault may be out of view. */
export function SaveFooter({
  errors,
  ...save
}: Action & {errors: Record<string, string | undefined>}) {
  const {t} = useTranslation('templates');
  const count = Object.values(errors).filter(Boolean).length;
  return (
    <>
      <FieldError error={count > 0 ? t('toCorrect', {count}) : undefined} />
      <Button {...save} />
    </>
  );
}
