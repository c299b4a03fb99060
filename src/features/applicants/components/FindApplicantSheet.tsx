import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Applicant} from '@vereda/domain/records/applicant';
import {
  ApplicationStatusPill,
  AppText,
  Button,
  EmptyState,
  ListCard,
  SearchField,
  Sheet,
  Stack,
} from '@shared/components';
import {useDirectory} from '../hooks/useDirectory';
import {useHistory} from '../hooks/useHistory';
import {useIdentityLine} from '../hooks/useIdentityLine';
import {findApplicants} from '../services/directory';
import {newestFirst} from '../services/recency';

const MOST_SHOWN = 15;

interface FindApplicantSheetProps {
  onPick: (applicant: Applicant) => void;
  onAdd?: (query: string) => void;
  onClose: () => void;
}

export function FindApplicantSheet({
  onPick,
  onAdd,
  onClose,
}: FindApplicantSheetProps) {
  const {t} = useTranslation('applicants');
  const identityLine = useIdentityLine();
  const historyOf = useHistory();
  const applicants = useDirectory();
  const [query, setQuery] = useState('');

  const recent = useMemo(
    () => newestFirst(applicants, ({updatedAt}) => updatedAt ?? ''),
    [applicants],
  );
  const found = useMemo(() => findApplicants(recent, query), [recent, query]);
  const nobody = query.trim() ? 'noMatch' : 'nobody';

  function renderApplicant(applicant: Applicant) {
    const history = historyOf(applicant.id);
    return (
      <ListCard
        key={applicant.id}
        avatar={applicant.fullName}
        title={applicant.fullName}
        meta={identityLine(applicant)}
        pill={
          history[0] && (
            <>
              <ApplicationStatusPill status={history[0].status} />
              <AppText variant="meta" tone="secondary">
                {t('find.applications', {count: history.length})}
              </AppText>
            </>
          )
        }
        onPress={() => onPick(applicant)}
      />
    );
  }

  return (
    <Sheet
      visible
      tall
      title={t('find.title')}
      onClose={onClose}
      footer={
        onAdd && (
          <Button
            variant={found.length === 0 ? 'primary' : 'secondary'}
            icon="user-plus"
            label={t('details.add')}
            onPress={() => onAdd(query)}
          />
        )
      }>
      <Stack>
        <SearchField
          label={t('find.search')}
          value={query}
          onChangeText={setQuery}
        />
        {found.slice(0, MOST_SHOWN).map(renderApplicant)}
        {found.length > MOST_SHOWN && (
          <AppText variant="meta" tone="secondary" align="center">
            {t('find.more')}
          </AppText>
        )}
        {found.length === 0 && (
          <EmptyState
            icon="user-o"
            tone="neutral"
            title={t(`find.${nobody}`)}
            message={t(`find.${nobody}Hint`)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
