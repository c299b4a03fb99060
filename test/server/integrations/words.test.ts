import {en} from '@shared/i18n/en';
import {es} from '@shared/i18n/es';
import {WORDS} from '@vereda/server/integrations/exports/words';

it.each(Object.entries({en, es}))(
  'an export names statuses and metrics as the app does, in %s',
  (language, {common, metrics}) => {
    expect(WORDS[language]).toMatchObject({
      statuses: {...common.applicationStatus, ...common.appointmentStatus},
      metrics: metrics.builtIn,
    });
  },
);
