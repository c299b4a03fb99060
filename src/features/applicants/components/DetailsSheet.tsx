import {Fragment, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput, TextInputProps} from 'react-native';
import type {Applicant} from '@vereda/domain/records/applicant';
import {idNumberKey} from '@vereda/domain/text/idNumber';
import {useWorkspace} from '@core/hooks';
import {Banner, Button, Sheet, TextField} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useDirectory} from '../hooks/useDirectory';
import {correctDetails, isUnsaved, newApplicant} from '../services/commands';
import {
  DETAIL_FIELDS,
  detailsFromQuery,
  maxLengthOf,
  readDetails,
  type DetailKey,
  type Details,
} from '../services/details';
import {holderOfIdNumber} from '../services/directory';

const KEYPADS: Record<
  DetailKey,
  Pick<TextInputProps, 'autoCapitalize' | 'keyboardType'>
> = {
  fullName: {autoCapitalize: 'words'},
  idNumber: {autoCapitalize: 'characters'},
  phone: {keyboardType: 'phone-pad'},
  address: {autoCapitalize: 'sentences'},
};

interface DetailsSheetProps {
  /** Whom to correct. Without one, the sheet takes down someone new. */
  applicant?: Applicant;
  /** The search that did not find them. */
  query?: string;
  onDone: (applicant: Applicant) => void;
  onClose: () => void;
}

export function DetailsSheet({
  applicant,
  query = '',
  onDone,
  onClose,
}: DetailsSheetProps) {
  const {t} = useTranslation('applicants');
  const workspace = useWorkspace();
  const trySaving = useTrySaving();
  const applicants = useDirectory();
  const [initial] = useState<Details>(applicant ?? detailsFromQuery(query));
  const [typed, setTyped] = useState(initial);
  const [left, setLeft] = useState<DetailKey[]>([]);
  const inputs = useRef<(TextInput | null)[]>([]);

  const {details, faulty} = readDetails(typed);
  const keepsIdNumber =
    idNumberKey(details.idNumber) === idNumberKey(applicant?.idNumber ?? '');
  const holder = useMemo(
    () =>
      keepsIdNumber
        ? undefined
        : holderOfIdNumber(applicants, details.idNumber),
    [applicants, details.idNumber, keepsIdNumber],
  );
  const isOnRecord = applicant && !isUnsaved(applicant);
  const returning = isOnRecord ? undefined : holder;

  function errorOf(key: DetailKey) {
    if (key === 'idNumber' && holder && isOnRecord) {
      return t('details.taken', {name: holder.fullName});
    }
    return left.includes(key) && faulty.has(key) && !returning
      ? t(`problems.${key}`)
      : undefined;
  }

  function save() {
    setLeft(DETAIL_FIELDS.map(({key}) => key));
    if (faulty.size === 0 && !holder) {
      trySaving(() =>
        onDone(
          applicant
            ? correctDetails(workspace, applicant, details)
            : newApplicant(workspace, details),
        ),
      );
    }
  }

  function moveOn(position: number) {
    const next = inputs.current[position + 1];
    return next ? next.focus() : save();
  }

  return (
    <Sheet
      visible
      title={t(applicant ? 'details.correct' : 'details.add')}
      dirty={DETAIL_FIELDS.some(({key}) => typed[key] !== initial[key])}
      onClose={onClose}
      footer={
        returning ? (
          <Button
            label={t('details.continueWith')}
            onPress={() => onDone(returning)}
          />
        ) : (
          <Button
            label={t(applicant ? 'actions.save' : 'actions.continue')}
            onPress={save}
          />
        )
      }>
      {DETAIL_FIELDS.map(({key, type, required}, position) => (
        <Fragment key={key}>
          <TextField
            {...KEYPADS[key]}
            ref={input => {
              inputs.current[position] = input;
            }}
            enterKeyHint={DETAIL_FIELDS[position + 1] ? 'next' : 'done'}
            submitBehavior="submit"
            onSubmitEditing={() => moveOn(position)}
            label={t(`fields.${key}`)}
            wraps={type === 'text'}
            optional={!required}
            value={typed[key]}
            maxLength={maxLengthOf(key)}
            autoComplete="off"
            autoCorrect={false}
            error={errorOf(key)}
            onChangeText={text => setTyped(now => ({...now, [key]: text}))}
            onBlur={() => setLeft(now => [...now, key])}
          />
          {key === 'idNumber' && returning && (
            <Banner
              icon="user"
              title={t('details.taken', {name: returning.fullName})}
              message={t('details.takenHint')}
            />
          )}
        </Fragment>
      ))}
    </Sheet>
  );
}
