import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isUpcoming} from '@vereda/domain/visits/steps';
import {useRecord} from '@core/hooks';
import {useApplicantName, VisitRow} from '@features/visits';
import {IconButton, Pill} from '@shared/components';
import {isStranded} from '../services/queue';
import type {TeamVisit} from '../services/reassignment';

const MOVE_LOOKS = {
  unsent: {tone: 'warning', icon: 'clock-o'},
  refused: {tone: 'error', icon: 'exclamation-circle'},
} as const;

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
  const {id, status, move} = row.visit;
  return (
    <VisitRow
      {...row}
      pills={
        <>
          {move && (
            <Pill {...MOVE_LOOKS[move]} label={t(`queue.move.${move}`)} />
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
