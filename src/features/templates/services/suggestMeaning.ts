import type {
  FieldMeaning,
  FieldType,
} from '@vereda/domain/records/formTemplate';
import {foldText} from '@vereda/domain/text/search';

const SOMEONE_ELSE =
  /\b(spouse|partner|guarantor|co-?signer|reference|beneficiary|child|mother|father|employer|business|other|conyuge|espos[oa]|fiador|codeudor|aval|referencia|beneficiari[oa]|hij[oa]|madre|padre|empleador|negocio|empresa|otr[oa]s?)\b/;

const CLUES: {
  meaning: FieldMeaning;
  types: FieldType[];
  words: RegExp;
  unless?: RegExp;
}[] = [
  {
    meaning: 'amount',
    types: ['currency'],
    words:
      /\b(amount|principal|deposit|monto|importe|valor solicitado|deposito)\b/,
    unless:
      /income|expense|debt|rent|instal|ingreso|gasto|deuda|arriendo|cuota/,
  },
  {
    meaning: 'term',
    types: ['number'],
    words: /\b(term|plazo)\b/,
    unless: /\b(days|weeks|years|dias|semanas|quincenas|anos)\b/,
  },
  {
    meaning: 'dateOfBirth',
    types: ['date'],
    words: /birth|\bborn\b|\bdob\b|nacimiento/,
  },
  {
    meaning: 'name',
    types: ['text'],
    words: /^(name|nombre)$|full name|nombre completo|nombres y apellidos/,
  },
  {
    meaning: 'idNumber',
    types: ['idNumber'],
    words: /\b(id|dni|dpi|curp)\b|identi|cedula|document/,
  },
  {
    meaning: 'phone',
    types: ['phone'],
    words: /phone|mobile|telefono|celular|movil/,
  },
];

/** Only a suggestion, for the administrator to keep or change. No rule reads a label. */
export function suggestMeaning(label: string, type: FieldType) {
  const text = foldText(label);
  return SOMEONE_ELSE.test(text)
    ? undefined
    : CLUES.find(
        ({types, words, unless}) =>
          types.includes(type) && words.test(text) && !unless?.test(text),
      )?.meaning;
}
