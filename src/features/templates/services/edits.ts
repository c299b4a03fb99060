import {fieldsOf, type FormContent} from '@vereda/domain/forms/fields';
import type {
  EligibilityRule,
  Field,
  Section,
} from '@vereda/domain/records/formTemplate';
import {copiesOf} from './copies';
import {isEqual} from './isEqual';
import {newKey} from './keys';

export type Edit = (content: FormContent) => FormContent;
export type Direction = -1 | 1;

const inserted = <Item>(items: Item[], index: number, item: Item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

const without = <Item>(items: Item[], index: number) =>
  items.filter((_, at) => at !== index);

function moved<Item>(items: Item[], index: number, by: Direction) {
  const item = items[index];
  return item && items[index + by]
    ? inserted(without(items, index), index + by, item)
    : items;
}

const onSections =
  (change: (sections: Section[]) => Section[]): Edit =>
  ({sections, rules}) => ({sections: change(sections), rules});

const onSection = (
  key: string,
  change: (section: Section) => Partial<Section>,
) =>
  onSections(sections =>
    sections.map(each =>
      each.key === key ? {...each, ...change(each)} : each,
    ),
  );

const onFields = (change: (fields: Field[]) => Field[]) =>
  onSections(sections =>
    sections.map(each => ({...each, fields: change(each.fields)})),
  );

const positionOf = (items: {key: string}[], key: string) =>
  items.findIndex(item => item.key === key);

export const addSection = (title: string) =>
  onSections(sections => [
    ...sections,
    {key: newKey(title, sections), title, fields: []},
  ]);

export const renameSection = (key: string, title: string) =>
  onSection(key, () => ({title}));

export const moveSection = (key: string, by: Direction) =>
  onSections(sections => moved(sections, positionOf(sections, key), by));

export const removeSection = (key: string) =>
  onSections(sections => without(sections, positionOf(sections, key)));

export const duplicateSection =
  ({key, fields}: Section, title: string): Edit =>
  content =>
    onSections(sections =>
      inserted(sections, positionOf(sections, key) + 1, {
        key: newKey(title, sections),
        title,
        fields: copiesOf(fields, content),
      }),
    )(content);

/** Replaces a field or adds it. A section that a colleague has removed comes back for it. */
export const putField =
  (section: Section, field: Field): Edit =>
  content => {
    if (positionOf(fieldsOf(content), field.key) >= 0) {
      return onFields(fields =>
        fields.map(each => (each.key === field.key ? field : each)),
      )(content);
    }
    return positionOf(content.sections, section.key) >= 0
      ? onSection(section.key, ({fields}) => ({fields: [...fields, field]}))(
          content,
        )
      : onSections(sections => [...sections, {...section, fields: [field]}])(
          content,
        );
  };

export const removeField = (key: string) =>
  onFields(fields => without(fields, positionOf(fields, key)));

export const duplicateField =
  (field: Field, label: string): Edit =>
  content =>
    onFields(fields =>
      fields.flatMap(each =>
        each.key === field.key
          ? [each, ...copiesOf([{...each, label}], content)]
          : each,
      ),
    )(content);

export const moveFieldTo =
  (key: string, section: Section): Edit =>
  content => {
    const field = fieldsOf(content).find(each => each.key === key);
    return field
      ? putField(section, field)(removeField(key)(content))
      : content;
  };

/** At the edge of its section, a field steps into the next one. */
export const moveField = (field: Field, by: Direction) =>
  onSections(sections => {
    const home = sections.findIndex(
      ({fields}) => positionOf(fields, field.key) >= 0,
    );
    const siblings = sections[home]?.fields ?? [];
    const index = positionOf(siblings, field.key);
    const leaves = index >= 0 && !siblings[index + by] && sections[home + by];
    return sections.map((section, at) => {
      const {fields} = section;
      if (at === home) {
        return {
          ...section,
          fields: leaves ? without(fields, index) : moved(fields, index, by),
        };
      }
      return section === leaves
        ? {...section, fields: by > 0 ? [field, ...fields] : [...fields, field]}
        : section;
    });
  });

/** Rules have no keys, so one that a colleague has changed is kept beside this one. */
export const putRule =
  (rule: EligibilityRule, original?: EligibilityRule): Edit =>
  ({sections, rules}) => {
    const index = rules.findIndex(each => isEqual(each, original));
    return {
      sections,
      rules:
        index < 0
          ? [...rules, rule]
          : inserted(without(rules, index), index, rule),
    };
  };

export const removeRule =
  (rule: EligibilityRule): Edit =>
  ({sections, rules}) => ({
    sections,
    rules: without(
      rules,
      rules.findIndex(each => isEqual(each, rule)),
    ),
  });
