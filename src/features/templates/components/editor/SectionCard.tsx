import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, Card, Row} from '@shared/components';
import {colors, sizes, spacing} from '@shared/constants/theme';
import type {Field, Section} from '@vereda/domain/records/formTemplate';
import type {Editor} from '../../services/editor';
import {moveField, moveSection} from '../../services/edits';
import {FieldRow} from './FieldRow';
import {RowActions} from './RowActions';

interface SectionCardProps {
  editor?: Editor;
  section: Section;
  reordering: boolean;
  logicOf: (field: Field) => string[];
}

export function SectionCard({
  editor,
  section,
  reordering,
  logicOf,
}: SectionCardProps) {
  const {t} = useTranslation('templates');
  const sections = editor?.content.sections ?? [];
  const {title, fields} = section;
  const isFirst = section === sections[0];
  const isLast = section === sections.at(-1);

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row justify="space-between" style={styles.head}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {editor && (
          <RowActions
            name={title}
            reordering={reordering}
            isFirst={isFirst}
            isLast={isLast}
            onMove={by => editor.apply(moveSection(section.key, by))}
            onMenu={() => editor.open({kind: 'sectionMenu', section})}
          />
        )}
      </Row>
      {fields.map(field => (
        <FieldRow
          key={field.key}
          field={field}
          logic={reordering ? [] : logicOf(field)}
          problem={editor?.problems.find(({key}) => key === field.key)}
          onPress={
            editor && (() => editor.open({kind: 'field', section, field}))
          }
          actions={
            editor && (
              <RowActions
                name={field.label}
                reordering={reordering}
                isFirst={isFirst && field === fields[0]}
                isLast={isLast && field === fields.at(-1)}
                onMove={by => editor.apply(moveField(field, by))}
                onMenu={() => editor.open({kind: 'fieldMenu', section, field})}
              />
            )
          }
        />
      ))}
      {editor && (
        <View style={styles.foot}>
          <Button
            variant="quiet"
            compact
            icon="plus"
            label={t('field.add')}
            aria-label={`${t('field.add')}: ${title}`}
            onPress={() => editor.open({kind: 'fieldType', section})}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  head: {
    minHeight: sizes.control,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: {paddingVertical: spacing.sm},
  foot: {padding: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border},
});
