import {useTranslation} from 'react-i18next';
import {ChoiceRow, Field} from '@shared/components';
import {
  WEBHOOK_TOPICS,
  type WebhookTopic,
} from '@vereda/domain/integrations/events';
import {EVENTS} from '../services/webhooks';

interface TopicsFieldProps {
  value: WebhookTopic[];
  onChange: (topics: WebhookTopic[]) => void;
}

export function TopicsField({value, onChange}: TopicsFieldProps) {
  const {t} = useTranslation('integrations');
  const toggle = (pressed: WebhookTopic) =>
    onChange(
      WEBHOOK_TOPICS.filter(
        topic => value.includes(topic) !== (topic === pressed),
      ),
    );

  return (
    <Field
      label={t('form.topics')}
      help={t('form.topicsHelp')}
      error={value.length === 0 ? t('form.needsTopic') : undefined}>
      {WEBHOOK_TOPICS.map(topic => (
        <ChoiceRow
          key={topic}
          multiple
          label={t(`topics.${EVENTS[topic].key}.label`)}
          description={t(`topics.${EVENTS[topic].key}.help`)}
          selected={value.includes(topic)}
          onPress={() => toggle(topic)}
        />
      ))}
    </Field>
  );
}
