import {useServerCommand} from '@core/hooks';
import type {Institution} from '@vereda/domain/records/institution';
import {changeInstitution} from '@vereda/domain/institution/wire';
import {EditPage, type EditPageProps} from './EditPage';

type Changes = Partial<Institution>;

interface SettingsPageProps extends Pick<
  EditPageProps<Changes>,
  'title' | 'form' | 'children'
> {
  confirm?: (changes: Changes) => boolean | Promise<boolean>;
}

export function SettingsPage({
  confirm = () => true,
  ...page
}: SettingsPageProps) {
  const {run, error} = useServerCommand(changeInstitution);
  return (
    <EditPage
      {...page}
      save={async body => (await confirm(body)) && run({body})}
      saveError={error}
    />
  );
}
