import type {Freshness} from '@vereda/domain/supervision/freshness';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import type {Look} from '@shared/components';
import {colors, tones} from '@shared/constants/theme';

export const FRESHNESS_LOOKS: Record<Freshness, Look> = {
  live: {tone: 'success', icon: 'circle'},
  stale: {tone: 'warning', icon: 'adjust'},
  offline: {tone: 'neutral', icon: 'circle-o'},
};

const INSIGHT_LOOKS: Record<Insight['kind'], Look> = {
  likelyLate: {tone: 'error', icon: 'clock-o'},
  offShift: {tone: 'error', icon: 'user-times'},
  silent: {tone: 'error', icon: 'chain-broken'},
  mockedCheckIn: {tone: 'warning', icon: 'flag'},
  mockedTrail: {tone: 'warning', icon: 'flag'},
  impossibleTrail: {tone: 'warning', icon: 'random'},
  sharedIdNumber: {tone: 'warning', icon: 'id-card'},
  ageingErrors: {tone: 'warning', icon: 'exclamation-triangle'},
  distantCheckIn: {tone: 'warning', icon: 'map-marker'},
  ageingReferrals: {tone: 'accent', icon: 'hourglass-half'},
  rateApart: {tone: 'info', icon: 'bar-chart'},
};

export const lookOf = ({kind}: Insight) => INSIGHT_LOOKS[kind];

export const LINE_LOOKS = {
  trail: {color: colors.primary, dashed: false},
  gap: {color: colors.warning, dashed: true},
  planned: {color: tones.neutral.text, dashed: true},
};
