import {holds, type Fact} from '@vereda/domain/conditions/evaluate';

const FACTS = new Map<string, Fact>([
  ['amount', {kind: 'number', value: '1000.00'}],
  ['id', {kind: 'text', value: '007'}],
  ['trade', {kind: 'text', value: 'Panadería La Sexta'}],
  ['opened', {kind: 'date', value: '2020-05-01'}],
  ['owner', {kind: 'choice', value: 'Yes'}],
  ['assets', {kind: 'choices', value: ['Land', 'Cattle']}],
  ['home', {kind: 'presence', value: {lat: 0, lng: 0}}],
  ['blank', {kind: 'number', value: undefined}],
]);
const met = {key: 'owner', equals: 'Yes'};
const unmet = {key: 'owner', not: 'Yes'};

describe('a condition', () => {
  it.each([
    {key: 'amount', equals: '1000'},
    {key: 'amount', greater: '999.99'},
    {key: 'id', not: '7'},
    {key: 'trade', contains: 'PANADERIA'},
    {key: 'opened', less: '2020-10-01'},
    {key: 'assets', contains: 'Land'},
    {key: 'assets', equals: 'Land'},
    {key: 'assets', not: 'Truck'},
    {key: 'home', answered: true},
    {key: 'blank', answered: false},
    {all: [met, met]},
    {any: [unmet, met]},
  ])('holds for %j', condition => {
    expect(holds(condition, key => FACTS.get(key))).toBe(true);
  });

  it.each([
    {key: 'amount', greater: '1000'},
    {key: 'amount', less: '200'},
    {key: 'amount', not: 'many'},
    {key: 'assets', contains: 'Lan'},
    {key: 'blank', less: '5'},
    {key: 'blank', not: '5'},
    {key: 'hidden', answered: false},
    {all: [met, unmet]},
    {any: [unmet, unmet]},
  ])('does not hold for %j', condition => {
    expect(holds(condition, key => FACTS.get(key))).toBe(false);
  });
});
