import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider, SelectField, SwitchRow, TextField} from '@shared/components';
import {coreFieldsFor, targetsOf} from '@vereda/domain/coreBanking/coreFields';
import {isAttachment} from '@vereda/domain/forms/fields';
import {canBeFigure, isAlwaysFigure} from '@vereda/domain/forms/figures';
import {freeMeanings, meaningOf} from '../../services/fieldDraft';
import type {PartProps} from './partProps';

const OWN_NAME = '*';

/** What becomes of the answer: its meaning, metrics and the core. */
export function UsePart({
  draft,
  errors,
  others,
  change,
  takesOwnNames,
}: PartProps & {takesOwnNames: boolean}) {
  const {t} = useTranslation('templates');
  const [choseOwnName, setChoseOwnName] = useState(false);
  const {type, coreField} = draft;
  const meaning = meaningOf(draft, others);
  const meanings = freeMeanings(type, others);
  const isFixedFigure = isAlwaysFigure({type, meaning});
  const known = coreFieldsFor(type);
  const implied = known.find(name =>
    targetsOf({key: '', type, meaning}).includes(name),
  );
  const hasOwnName =
    choseOwnName ||
    (coreField !== '' && !known.some(name => name === coreField));

  const coreOptions = [
    {
      value: '',
      label: implied ? t(`coreFields.${implied}`) : t('core.notSent'),
    },
    ...known
      .filter(name => name !== implied)
      .map(name => ({value: name, label: t(`coreFields.${name}`)})),
    ...(takesOwnNames || hasOwnName
      ? [{value: OWN_NAME, label: t('core.ownName')}]
      : []),
  ];
  const listedName = coreField === implied ? '' : coreField;

  function chooseCoreField(name: string) {
    setChoseOwnName(name === OWN_NAME);
    if (name !== OWN_NAME || !hasOwnName) {
      change({coreField: name === OWN_NAME ? '' : name});
    }
  }

  // Photos and signatures always go to the core, as documents.
  if (isAttachment(type)) {
    return null;
  }
  return (
    <>
      <Divider />
      {meanings.length > 0 && (
        <SelectField
          label={t('meaning.label')}
          help={t(
            meaning && draft.meaning === 'suggested'
              ? 'meaning.suggested'
              : `meaning.effects.${meaning ?? 'none'}`,
          )}
          error={errors.meaning}
          options={(['none', ...meanings] as const).map(value => ({
            value,
            label: t(`meaning.names.${value}`),
            description: t(`meaning.effects.${value}`),
          }))}
          value={meaning ?? 'none'}
          onChange={chosen => change({meaning: chosen})}
        />
      )}
      {coreOptions.length + Number(Boolean(implied)) > 1 && (
        <SelectField
          label={t('core.label')}
          help={t(
            meaning === 'name' || meaning === 'idNumber'
              ? 'core.identityHelp'
              : 'core.help',
          )}
          error={hasOwnName ? undefined : errors.coreField}
          options={coreOptions}
          value={hasOwnName ? OWN_NAME : listedName}
          onChange={chooseCoreField}
        />
      )}
      {hasOwnName && (
        <TextField
          label={t('core.name')}
          help={t('core.nameHelp')}
          error={errors.coreField}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={100}
          value={coreField}
          onChangeText={name => {
            setChoseOwnName(true);
            change({coreField: name});
          }}
        />
      )}
      {canBeFigure(draft) && !isFixedFigure && (
        <SwitchRow
          label={t('field.figure')}
          help={t('field.figureHelp')}
          value={draft.figure}
          onChange={figure => change({figure})}
        />
      )}
    </>
  );
}
