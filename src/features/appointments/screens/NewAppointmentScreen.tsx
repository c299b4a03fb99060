import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useRecord} from '@core/hooks';
import {ApplicantField} from '@features/applicants';
import {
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
import {WhenFields} from '../components/WhenFields';
import {WhereCard} from '../components/WhereCard';
import {useBooking} from '../hooks/useBooking';

export function NewAppointmentScreen({
  navigation,
  route,
}: ScreenProps<'NewAppointment'>) {
  const {t} = useTranslation('appointments');
  const toast = useToast();
  const trySaving = useTrySaving();
  const booking = useBooking(route.params);
  const {applicant, draft, change} = booking;
  const agent = useRecord('user', route.params?.agentId);
  const allowLeaving = useLeaveGuard(booking.isDirty);
  const page = useRef<ScrollView>(null);
  const isBooked = useRef(false);
  const [hasTried, setHasTried] = useState(false);

  function save() {
    setHasTried(true);
    if (!applicant) {
      page.current?.scrollTo({y: 0});
    } else if (!booking.book) {
      page.current?.scrollToEnd();
    } else if (!isBooked.current && trySaving(booking.book)) {
      isBooked.current = true;
      toast(t('form.booked'));
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Page
      wide
      title={t('form.newTitle')}
      subtitle={agent && t('form.forAgent', {name: agent.name})}
      scrollRef={page}
      footer={<Button label={t('form.save')} onPress={save} />}>
      <Columns>
        <>
          <Card>
            <ApplicantField
              value={applicant}
              onChange={booking.pick}
              error={
                hasTried && !applicant ? t('form.needsApplicant') : undefined
              }
            />
            <ProductField
              value={draft.productId}
              onChange={productId => change({productId})}
            />
          </Card>
          <Card>
            <WhenFields
              visit={{agentId: booking.agentId}}
              draft={draft}
              onChange={change}
            />
          </Card>
        </>
        <WhereCard
          draft={draft}
          onChange={change}
          savedPoint={booking.savedPoint}
          pointError={
            hasTried && !draft.point ? t('form.needsPoint') : undefined
          }
        />
      </Columns>
    </Page>
  );
}
