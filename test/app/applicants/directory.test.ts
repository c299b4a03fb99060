import fc from 'fast-check';
import {
  detailsFromQuery,
  readDetails,
} from '@features/applicants/services/details';
import {
  findApplicants,
  holderOfIdNumber,
} from '@features/applicants/services/directory';
import {applicantSchema} from '@vereda/domain/records/applicant';
import {anApplicant} from '../../support/records';

const person = (fullName, idNumber, phone = '') =>
  anApplicant(
    {id: '00000000-0000-4000-8000-000000000002'},
    {fullName, idNumber, phone},
  );
const rosa = person('Rosa Elena Cuéllar', '1.075.222.333', '310 555 0142');
const amina = person("Amina O'Neil-Wanjiru", 'ab-00912', '+254 712 345678');
const jairo = person('Jairo Muñoz', '752223', '0987 654321');
const everyone = [rosa, amina, jairo];

test.each([
  ['  CUELLAR rosa ', rosa],
  ['munoz', jairo],
  ['oneil wanjiru', amina],
  ['1075222333', rosa],
  ['1 075 222', rosa],
  ['١٠٧٥٢٢٢', rosa],
  ['AB 00912', amina],
  ['rosa 1075', rosa],
  ['+57 (310) 555-0142', rosa],
  ['0712 345 678', amina],
  ['+593 987654321', jairo],
])('the search “%s” finds one person', (query, wanted) => {
  expect(findApplicants(everyone, query)).toEqual([wanted]);
});

test('the holder of a whole ID number comes before those whose number only contains it', () => {
  expect(findApplicants(everyone, '752.223')).toEqual([jairo, rosa]);
});

test('an erased applicant is never offered, and a blank ID number is nobody’s', () => {
  const erased = {...person('', ''), erased: true};
  expect(findApplicants([erased, rosa], '')).toEqual([rosa]);
  expect(holderOfIdNumber([erased], ' - ')).toBeUndefined();
});

test.each([
  ['Dora Tovar', 'fullName'],
  ['26.500.400', 'idNumber'],
  ['+57 310 555 0142', 'phone'],
])('a search for “%s” that finds nobody starts their %s', (query, key) => {
  expect(detailsFromQuery(query)[key]).toBe(query);
});

test('details need a name and an ID number, and a phone only if it is a whole one', () => {
  const typed = {fullName: ' ', idNumber: '--', phone: '31', address: ''};
  expect([...readDetails(typed).faulty]).toEqual([
    'fullName',
    'idNumber',
    'phone',
  ]);
});

test('whatever is pasted in becomes details that the server can store', () => {
  const pasted = fc.string({
    unit: fc.oneof(
      fc.constantFrom('\0', '\ud83d', '\n'),
      fc.string({unit: 'binary', maxLength: 1}),
    ),
    maxLength: 12,
  });
  fc.assert(
    fc.property(
      fc.record({
        fullName: pasted,
        idNumber: pasted,
        phone: pasted,
        address: pasted,
      }),
      typed => {
        const stored = {...rosa, ...readDetails(typed).details};
        expect(applicantSchema.safeParse(stored).error).toBeUndefined();
      },
    ),
  );
});
