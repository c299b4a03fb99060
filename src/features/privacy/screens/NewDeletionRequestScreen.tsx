import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeletionSubject} from '@vereda/domain/records/deletionRequest';
import {byName} from '@vereda/domain/text/order';
import {useRecords} from '@core/hooks';
import {
  Button,
  Card,
  Page,
  SegmentedControl,
  SelectField,
  TextField,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {HoldingsCard} from '../components/HoldingsCard';
import {useLookUp} from '../hooks/useLookUp';
import {useRequestDeletion} from '../hooks/useRequestDeletion';

const SUBJECT_TYPES = ['applicant', 'user'] as const;

export function NewDeletionRequestScreen({
  navigation,
}: ScreenProps<'NewDeletionRequest'>) {
  const {t} = useTranslation('privacy');
  const users = useRecords('user');
  const lookUp = useLookUp();
  const requestDeletion = useRequestDeletion();
  const [subjectType, setSubjectType] =
    useState<DeletionSubject['subjectType']>('applicant');
  const [userId, setUserId] = useState<string>();
  const isUser = subjectType === 'user';
  const subjectId = isUser ? userId : lookUp.holdings?.applicantIds[0];

  const open = () =>
    subjectId &&
    requestDeletion({subjectType, subjectId}, id =>
      navigation.replace('DeletionRequest', {id}),
    );

  return (
    <Page
      title={t('new.title')}
      footer={
        subjectId || isUser ? (
          <Button label={t('new.open')} disabled={!subjectId} onPress={open} />
        ) : (
          <Button
            icon="search"
            label={t('actions.search')}
            busy={lookUp.isPending}
            onPress={lookUp.find}
          />
        )
      }>
      <SegmentedControl
        label={t('new.whose')}
        options={SUBJECT_TYPES.map(value => ({
          value,
          label: t(`new.${value}`),
        }))}
        value={subjectType}
        onChange={setSubjectType}
      />
      <Card>
        {isUser ? (
          <SelectField
            label={t('new.person')}
            help={t('new.personHelp')}
            options={users
              .filter(({erased}) => !erased)
              .sort(byName)
              .map(({id, name, email}) => ({
                value: id,
                label: name,
                description: email,
              }))}
            value={userId}
            onChange={setUserId}
          />
        ) : (
          <TextField
            label={t('new.idNumber')}
            help={t('new.idHelp')}
            error={lookUp.problem}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={64}
            value={lookUp.idNumber}
            onChangeText={lookUp.type}
            onSubmitEditing={lookUp.find}
          />
        )}
      </Card>
      {!isUser && lookUp.holdings && (
        <HoldingsCard holdings={lookUp.holdings} />
      )}
    </Page>
  );
}
