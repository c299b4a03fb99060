import {useTranslation} from 'react-i18next';
import {tipFrom, type Tip} from '@vereda/domain/metrics/tip';
import type {Report} from '@vereda/domain/metrics/wire';
import {HeroCard} from '@shared/components';
import {useFormat} from '@shared/format';
import {useMetricName} from '@shared/hooks/useMetricName';
import {useValueText} from '../hooks/useValueText';

interface FiguresTipProps {
  eyebrow: string;
  tip: Extract<Tip, {figures: unknown}>;
}

function FiguresTip({eyebrow, tip}: FiguresTipProps) {
  const {t} = useTranslation('metrics');
  const format = useFormat();
  const {definition, value, previous, target, total, count} = tip.figures;
  const {valueText} = useValueText(definition);
  const words = {
    name: useMetricName()(definition),
    value: valueText(value),
    previous: valueText(previous),
    target: valueText(target),
    part: format.number(total),
    whole: format.number(count),
  };
  return (
    <HeroCard
      eyebrow={eyebrow}
      title={t(`tips.${tip.kind}.title`)}
      meta={
        tip.kind === 'catchUp'
          ? t('tips.catchUp.message', {
              ...words,
              missing: valueText(tip.missing),
              count: tip.days,
            })
          : t(`tips.${tip.kind}.message`, words)
      }
    />
  );
}

export function TipCard({eyebrow, report}: {eyebrow: string; report: Report}) {
  const {t} = useTranslation('metrics');
  const tip = tipFrom(report);
  return 'figures' in tip ? (
    <FiguresTip eyebrow={eyebrow} tip={tip} />
  ) : (
    <HeroCard
      eyebrow={eyebrow}
      title={t(`tips.${tip.kind}.title`)}
      meta={t(`tips.${tip.kind}.message`)}
    />
  );
}
