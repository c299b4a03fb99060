import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {currentVersion} from '@vereda/domain/forms/versions';
import {byName} from '@vereda/domain/text/order';
import {useInstitution, useRecord, useRecords, useWorkspace} from '@core/hooks';
import {
  ApplicantField,
  isUnsaved,
  recordConsent,
  usePickedApplicant,
} from '@features/applicants';
import {isOnOffer} from '@features/applicants/services/standing';
import {
  Button,
  Card,
  EmptyState,
  Page,
  useLeaveGuard,
} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import type {ScreenProps} from '@shared/types/navigation';
import {ConsentCard} from '../components/ConsentCard';
import {EarlierApplications} from '../components/EarlierApplications';
import {ProductChoice} from '../components/ProductChoice';
import {startDraft} from '../services/commands';

export function NewApplicationScreen({
  route: {params},
  navigation,
}: ScreenProps<'NewApplication'>) {
  const {t} = useTranslation('applications');
  const workspace = useWorkspace();
  const trySaving = useTrySaving();
  const {consentText} = useInstitution();
  const templates = useRecords('formTemplate');
  const products = useRecords('product')
    .filter(each => isOnOffer(each, templates))
    .sort(byName);

  const [productId, setProductId] = useState(params?.productId);
  const [picked, setPicked] = useState(
    useRecord('applicant', params?.applicantId),
  );
  const [consent, setConsent] = useState<{by?: string; text: string}>();
  const [showsErrors, setShowsErrors] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const hasStarted = useRef(false);

  const product = products.find(
    ({id}) => id === productId || products.length === 1,
  );
  const applicant = usePickedApplicant(picked);
  // A consent is one person's, to one wording.
  const hasConsent =
    consent?.by === applicant?.id && consent?.text === consentText;
  const allowLeaving = useLeaveGuard(
    Boolean(applicant && isUnsaved(applicant)),
  );

  function start() {
    const template = product && currentVersion(templates, product.id);
    setShowsErrors(true);
    if (!template) {
      scroller.current?.scrollTo({y: 0});
    } else if (!applicant || !hasConsent) {
      scroller.current?.scrollToEnd();
    } else if (!hasStarted.current) {
      hasStarted.current = trySaving(() => {
        const consenting = recordConsent(workspace, applicant, consentText);
        const {id} = startDraft(workspace, consenting, template);
        allowLeaving();
        navigation.replace('Application', {id});
      });
    }
  }

  const errorUnless = (isGiven: unknown, message: string) =>
    showsErrors && !isGiven ? message : undefined;

  if (products.length === 0) {
    return (
      <Page title={t('start.title')} scrollRef={scroller}>
        <EmptyState
          icon="file-text-o"
          title={t('start.noForms')}
          message={t('start.noFormsHint')}
          action={{
            icon: 'refresh',
            label: t('start.checkAgain'),
            onPress: () => workspace.sync.syncNow(),
          }}
        />
      </Page>
    );
  }
  return (
    <Page
      title={t('start.title')}
      scrollRef={scroller}
      footer={<Button label={t('start.start')} onPress={start} />}>
      <Card>
        <ProductChoice
          products={products}
          value={product}
          onChange={setProductId}
          error={errorUnless(product, t('start.productNeeded'))}
        />
      </Card>
      <Card>
        <ApplicantField
          value={applicant}
          onChange={chosen => {
            setPicked(chosen);
            setShowsErrors(false);
          }}
          error={errorUnless(applicant, t('start.applicantNeeded'))}
        />
      </Card>
      {applicant && (
        <>
          <EarlierApplications applicantId={applicant.id} product={product} />
          <ConsentCard
            wording={consentText}
            value={hasConsent}
            onChange={agrees =>
              setConsent(
                agrees ? {by: applicant.id, text: consentText} : undefined,
              )
            }
            error={errorUnless(hasConsent, t('consent.needed'))}
          />
        </>
      )}
    </Page>
  );
}
