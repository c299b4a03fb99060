import {useTranslation} from 'react-i18next';
import {useFormat} from '@shared/format';
import {connectionFor} from '@vereda/domain/coreBanking/connection';
import type {Product} from '@vereda/domain/records/product';
import {useConnections} from './useCore';

const joined = (...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** A product's terms in words, and what it lacks to reach the core. */
export function useTermsText() {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const {connections} = useConnections();

  function approvalText({type, autoApproveUpTo}: Product) {
    if (autoApproveUpTo === undefined) {
      return t('words.no');
    }
    return type === 'loan'
      ? t('hub.upTo', {amount: format.money(autoApproveUpTo)})
      : t('words.yes');
  }

  return (product: Product) => {
    const {coreProductCode, rate} = product;
    const connection = connectionFor(product, connections ?? []);
    const isUnconnected = Boolean(connections) && !connection;
    const code = coreProductCode
      ? t('hub.code', {code: coreProductCode})
      : t('hub.noCode');
    const percent =
      rate && t('hub.rate', {percent: format.number(rate.annualPercent)});
    return {
      isLacking: isUnconnected || !coreProductCode,
      summary: isUnconnected ? t('hub.noConnection') : joined(code, percent),
      core: joined(connection?.name, code),
      rate: rate
        ? joined(percent, t(`terms.methods.${rate.method}`))
        : t('hub.noRate'),
      approval: approvalText(product),
    };
  };
}
