import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {figuresOf} from '@vereda/domain/forms/figures';
import type {Application} from '@vereda/domain/records/application';
import {useEntry, useRecord, useUserNames} from '@core/hooks';
import {needsAttention} from '@core/sync/delivery';
import {NotesPill} from '@features/notes';
import {
  ApplicationStatusPill,
  ListCard,
  Pill,
  PRODUCT_ICONS,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useOpenApplication} from '../hooks/useOpenApplication';
import {filedAt} from '../services/recency';

interface ApplicationRowProps {
  application: Application;
  /** Among one person's applications, the product and date tell them apart. */
  inHistory?: boolean;
  showAgent?: boolean;
  actions?: ReactNode;
}

function ApplicationCard({
  application,
  inHistory,
  showAgent,
  actions,
}: ApplicationRowProps) {
  const {t} = useTranslation('applicants');
  const format = useFormat();
  const open = useOpenApplication();
  const applicant = useRecord('applicant', application.applicantId);
  const product = useRecord('product', application.productId);
  const template = useRecord('formTemplate', application.templateId);
  const nameOf = useUserNames();
  const item = useEntry('application', application.id)?.item;

  const amount = template && figuresOf(template, application.answers).amount;
  const productName = product?.name ?? t('row.unknownProduct');
  const [title, meta] = inHistory
    ? [productName, format.day(filedAt(application))]
    : [applicant?.fullName || t('erased'), productName];

  return (
    <ListCard
      icon={PRODUCT_ICONS[product?.type ?? 'other']}
      title={title}
      meta={[meta, showAgent && nameOf(application.agentId)]
        .filter(Boolean)
        .join(' · ')}
      value={amount && format.money(amount)}
      pill={
        <>
          <ApplicationStatusPill status={application.status} />
          {item && needsAttention(item) && (
            <Pill tone="error" label={t('states.notSent')} />
          )}
          {application.duplicateId && (
            <Pill tone="warning" icon="flag" label={t('row.duplicateId')} />
          )}
          {application.replacedBy ? <Pill label={t('row.replaced')} /> : null}
          <NotesPill subjectId={application.id} />
        </>
      }
      actions={actions}
      onPress={() => open(application)}
    />
  );
}

/** Each key typed in a search renders its list again. */
export const ApplicationRow = memo(ApplicationCard);
