import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {useInstitution, useRecord, useWorkspace} from '@core/hooks';
import {changeVisit, useApplicantName} from '@features/visits';
import {
  Banner,
  Button,
  Card,
  Columns,
  Page,
  useLeaveGuard,
  useToast,
} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import type {ScreenProps} from '@shared/types/navigation';
import {ProductField} from '../components/ProductField';
import {VisitGone} from '../components/VisitGone';
import {WhenFields} from '../components/WhenFields';
import {WhereCard} from '../components/WhereCard';
import {changesBetween, draftOf, type VisitDraft} from '../services/draft';

function RescheduleForm({visit, onDone}: {visit: Appointment; onDone(): void}) {
  const {t} = useTranslation('appointments');
  const workspace = useWorkspace();
  const {timeZone} = useInstitution();
  const toast = useToast();
  const trySaving = useTrySaving();
  const name = useApplicantName()(visit);
  const [opened] = useState(() => draftOf(visit, timeZone));
  const [draft, setDraft] = useState(opened);
  const changes = changesBetween(opened, draft, timeZone);
  const isDirty = Object.keys(changes).length > 0;
  const allowLeaving = useLeaveGuard(isDirty);

  const change = (edits: Partial<VisitDraft>) =>
    setDraft(before => ({...before, ...edits}));

  function save() {
    if (!isDirty) {
      onDone();
    } else if (trySaving(() => changeVisit(workspace, visit.id, changes))) {
      toast(t('form.changed'));
      allowLeaving();
      onDone();
    }
  }

  return (
    <Page
      wide
      title={t('form.editTitle')}
      subtitle={name}
      footer={<Button label={t('form.save')} onPress={save} />}>
      {visit.status === 'confirmed' && <Banner message={t('form.reconfirm')} />}
      <Columns>
        <Card>
          <WhenFields visit={visit} draft={draft} onChange={change} />
          <ProductField
            value={draft.productId}
            onChange={productId => change({productId})}
          />
        </Card>
        <WhereCard draft={draft} onChange={change} savedPoint={opened.point} />
      </Columns>
    </Page>
  );
}

export function RescheduleScreen({
  navigation,
  route,
}: ScreenProps<'Reschedule'>) {
  const visit = useRecord('appointment', route.params.id);
  return visit ? (
    <RescheduleForm visit={visit} onDone={navigation.goBack} />
  ) : (
    <VisitGone />
  );
}
