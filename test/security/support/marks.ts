import {aJpeg, AMOUNT_FIELD} from '../../support/records';

/** Values that occur nowhere by chance, one for each kind of personal data. */
export const MARKS = {
  name: 'Zuleyma Quixtelpán',
  idNumber: '7391846205517',
  phone: '3197746021958',
  address: 'Finca Xochiwara',
  answer: 'Sells guadua flutes',
  photo: 'pixels of an ID card',
  note: 'Owes her brother Wenceslao',
  visitAddress: 'Behind the Yaguarundi mill',
  cancelReason: 'In hospital at Zarzalito',
  decisionReason: 'Arrears with Cooperativa Uxmal',
  rejectionReason: 'She guarantees Eustaquio’s loan',
  place: '2.19876543',
};

export const MARKED_PLACE = {lat: Number(MARKS.place), lng: -75.6278};

export const MARKED_PERSON = {
  fullName: MARKS.name,
  idNumber: MARKS.idNumber,
  phone: MARKS.phone,
  address: MARKS.address,
  ...MARKED_PLACE,
};

export const MARKED_FORM = {
  fields: [
    AMOUNT_FIELD,
    {key: 'trade', label: 'Trade', type: 'text', coreField: 'trade'},
    {key: 'card', label: 'ID card', type: 'photo'},
  ],
};

export const markedAnswers = () => ({amount: '2500', trade: MARKS.answer});

export const markedPhoto = () =>
  Buffer.concat([aJpeg(100), Buffer.from(MARKS.photo), aJpeg(100)]);

/** Base64 spells a value in three ways, by where it starts. The ends depend on its neighbours. */
const inBase64 = (text: string, alphabet: BufferEncoding) =>
  [0, 1, 2].map(offset =>
    Buffer.from(' '.repeat(offset) + text)
      .toString(alphabet)
      .replace(/[=]+$/, '')
      .slice(offset && offset + 1, -1),
  );

const spellingsOf = (text: string) => [
  text,
  encodeURIComponent(text),
  Buffer.from(text).toString('hex'),
  ...inBase64(text, 'base64'),
  ...inBase64(text, 'base64url'),
];

/** Names the marks in some bytes: plain, or encoded once or twice in any of these ways. */
export function marksIn(found: string | Uint8Array, marks: object = MARKS) {
  const bytes = Buffer.from(found);
  return Object.keys(marks).filter(name =>
    spellingsOf(marks[name])
      .flatMap(spellingsOf)
      .some(spelling => bytes.includes(spelling)),
  );
}
