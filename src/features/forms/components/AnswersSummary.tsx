import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  Divider,
  FieldError,
  Stack,
} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {isAttachment, type FormLayout} from '@vereda/domain/forms/fields';
import {resolveForm} from '@vereda/domain/forms/resolve';
import type {Answers} from '@vereda/domain/records/application';
import type {Field} from '@vereda/domain/records/formTemplate';
import {answerText} from '../services/answerText';
import type {LoadAttachment} from '../services/attachmentLoader';
import {stepTitle} from '../services/stepTitle';
import {AttachmentImage} from './AttachmentImage';

interface AnswersSummaryProps {
  template: FormLayout;
  answers: Answers;
  /** Without it, photos and signatures are left out. */
  loadAttachment?: LoadAttachment;
  errorOf?: (field: Field) => string | undefined;
  /** Without it the answers are final, and blank ones are left out. */
  onEdit?: (step: number) => void;
}

/** A card of answers for each section. */
export function AnswersSummary({
  template,
  answers,
  loadAttachment,
  errorOf,
  onEdit,
}: AnswersSummaryProps) {
  const {t} = useTranslation('forms');
  const format = useFormat();
  const {values, hidden} = resolveForm(template, answers);

  const isListed = ({key, type}: Field) =>
    (onEdit ? !hidden.has(key) : values.has(key)) &&
    (loadAttachment || !isAttachment(type));

  function answerView(field: Field) {
    const {key, type, label} = field;
    const answer = values.get(key);
    if (answer === undefined) {
      return errorOf?.(field) ? null : (
        <AppText tone="muted">{t('review.unanswered')}</AppText>
      );
    }
    return isAttachment(type) && loadAttachment ? (
      <AttachmentImage
        id={String(answer)}
        kind={type}
        label={label}
        load={loadAttachment}
      />
    ) : (
      <AppText variant="strong" tabular>
        {answerText(field, answer, format)}
      </AppText>
    );
  }

  return template.sections.map((section, step) => {
    const fields = section.fields.filter(isListed);
    const title = stepTitle(t, template, step);
    const edit = onEdit && (
      <View style={styles.edit}>
        <Button
          variant="quiet"
          compact
          label={t('actions.edit')}
          aria-label={`${t('actions.edit')}: ${title}`}
          onPress={() => onEdit(step)}
        />
      </View>
    );
    return fields.length === 0 ? null : (
      <Card key={step} title={title} right={edit}>
        {fields.map(field => (
          <Stack key={field.key}>
            <Divider />
            <Stack gap={isAttachment(field.type) ? 'sm' : 'xxs'}>
              <AppText variant="meta" tone="secondary">
                {field.label}
              </AppText>
              {answerView(field)}
              <FieldError error={errorOf?.(field)} />
            </Stack>
          </Stack>
        ))}
      </Card>
    );
  });
}

const styles = StyleSheet.create({edit: {margin: -spacing.md}});
