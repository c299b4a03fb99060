import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {ApplicationRow} from '@features/applicants';
import {Button, GroupLabel} from '@shared/components';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 10;

interface ShortlistProps {
  title: string;
  applications: Application[];
}

export function Shortlist({title, applications}: ShortlistProps) {
  const {t} = useTranslation('today');
  const [shown, setShown] = useState(FIRST_SHOWN);
  const count = Math.min(applications.length - shown, MORE_SHOWN);
  return (
    <>
      <GroupLabel title={title} />
      {applications.slice(0, shown).map(application => (
        <ApplicationRow key={application.id} application={application} />
      ))}
      {count > 0 && (
        <Button
          compact
          variant="quiet"
          icon="angle-down"
          label={t('actions.showMore', {count})}
          onPress={() => setShown(shown + count)}
        />
      )}
    </>
  );
}
