import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isUpcoming} from '@vereda/domain/visits/steps';
import {useRecord} from '@core/hooks';
import {useApplicantName, VisitRow} from '@features/visits';
import {IconButton, Pill} from '@shared/components';
import {isStranded} from '../services/queue';
import type {TeamVisit} from '../services/reassignment';

interface TeamVisitRowProps {
  visit: TeamVisit;
  showAgent?: boolean;
  leading?: ReactNode;
}

export function TeamVisitRow(row: TeamVisitRowProps) {
  const {t} = useTranslation('supervision');
  const navigation = useNavigation();
  const name = useApplicantName()(row.visit);
  const agent = useRecord('user', row.visit.agentId);
  const {id, status, isMoving} = row.visit;
  return (
    <VisitRow
      {...row}
      pills={
        <>
          {isMoving && (
            <Pill tone="warning" icon="clock-o" label={t('queue.moving')} />
          )}
          {isStranded(row.visit, agent) && (
            <Pill tone="error" icon="flag" label={t('member.deactivated')} />
          )}
        </>
      }
      actions={
        isUpcoming(status) && (
          <IconButton
            icon="exchange"
            tone="info"
            label={t('reassign.visitOf', {name})}
            onPress={() =>
              navigation.navigate('Reassign', {appointmentIds: [id]})
            }
          />
        )
      }
    />
  );
}
