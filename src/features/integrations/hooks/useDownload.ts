import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice, useServerCommand} from '@core/hooks';
import {useToast} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {
  orderExport,
  type ExportOrder,
} from '@vereda/domain/integrations/exports';
import {Refusal} from '@vereda/domain/wire/errors';
import {mailLanguage} from '@vereda/domain/accounts/codes';

/** Hands the phone's browser a link, so that the app never holds the file. */
export function useDownload() {
  const {t, i18n} = useTranslation('integrations');
  const {links, network} = useDevice();
  const {run, error, reset} = useServerCommand(orderExport);
  const toast = useToast();
  const errorText = useErrorText();
  const [hasNoBrowser, setHasNoBrowser] = useState(false);

  async function start(order: Omit<ExportOrder, 'language'>) {
    setHasNoBrowser(false);
    const language = mailLanguage.parse(i18n.language);
    const link = await run({body: {...order, language}});
    if (link) {
      await links.open(network.serverUrl + link.path).then(
        () => toast(t('exports.opened')),
        () => setHasNoBrowser(true),
      );
    }
  }

  function describeProblem() {
    if (error instanceof Refusal && error.code === 'too_large') {
      return t('exports.tooLarge');
    }
    if (error) {
      return errorText(error);
    }
    return hasNoBrowser ? t('exports.noBrowser') : undefined;
  }

  return {start, problem: describeProblem(), forgetProblem: reset};
}
