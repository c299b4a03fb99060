import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import {ListCard} from '@shared/components';
import {useInsightText} from '../hooks/useInsightText';
import {lookOf} from '../services/looks';

interface AttentionLinkProps {
  mostUrgent: Insight;
  count: number;
  now: number;
}

export function AttentionLink({mostUrgent, count, now}: AttentionLinkProps) {
  const {t} = useTranslation('supervision');
  const navigation = useNavigation();
  const {agent, title} = useInsightText(mostUrgent, now);
  return (
    <ListCard
      {...lookOf(mostUrgent)}
      title={t('map.attention', {count})}
      meta={agent ? `${agent}: ${title}` : title}
      onPress={() => navigation.navigate('Team')}
    />
  );
}
