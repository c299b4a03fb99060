import {act, fireEvent, screen} from '@testing-library/react-native';
import * as fieldFrame from '@shared/components/inputs/Field';
import {field, formOf} from '../../domain/forms/builders';
import {renderForm} from './renderForm';

const input = label => screen.getByLabelText(label);
const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, {name})));
function enter(label, text) {
  fireEvent.changeText(input(label), text);
  fireEvent(input(label), 'blur');
}

const amountForm = formOf(field('Amount', 'currency', {min: 100}));
const incomeForm = formOf(
  field('More', 'select', {options: ['Yes', 'No']}),
  field('Other', 'currency', {
    required: true,
    showIf: {key: 'More', equals: 'Yes'},
  }),
);

describe('a form', () => {
  it('checks a field when the agent leaves it, and not before', () => {
    renderForm(amountForm);
    fireEvent.changeText(input('Amount'), '50');
    expect(screen.queryByRole('alert')).toBeNull();
    fireEvent(input('Amount'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Must be at least COP 100,00.',
    );
  });

  it.each([
    ['1.250,50', {Amount: '1250.50'}],
    ['1.500.000', {Amount: '1500000'}],
    ['12,.,5', {}],
  ])('reopens with %s as it was typed', (typed, answers) => {
    const {saved} = renderForm(amountForm);
    enter('Amount', typed);
    expect(saved().answers).toEqual(answers);
    renderForm(amountForm, saved());
    expect(input('Amount')).toHaveDisplayValue(typed);
  });

  it('does not submit over unreadable text, even in an optional field, and goes back to it', async () => {
    const {onSubmit} = renderForm(amountForm, {
      typed: {Amount: '12,.,5'},
      step: 1,
    });
    await press('Submit');
    expect(onSubmit).not.toHaveBeenCalled();
    expect(input('Amount')).toHaveDisplayValue('12,.,5');
    expect(screen.getByRole('alert')).toHaveTextContent(/not a number/);
  });

  it('neither saves nor submits a hidden answer, but brings it back with its field', async () => {
    const {saved, onSubmit} = renderForm(incomeForm);
    await press('Yes', 'radio');
    enter('Other', '900');
    await press('No', 'radio');
    expect(JSON.stringify(saved())).not.toContain('900');
    await press('Yes', 'radio');
    expect(input('Other')).toHaveDisplayValue('900');
    await press('No', 'radio');
    await press('Next');
    await press('Submit');
    expect(onSubmit.mock.lastCall[0].answers).toEqual({More: 'No'});
  });

  it('stops Next at a problem, lets a chip pass it and marks that step', async () => {
    renderForm(formOf(field('Name', 'text', {required: true})));
    await press('Next');
    expect(screen.getByText('Step 1 of 2')).toBeVisible();
    await press('Review', 'radio');
    expect(screen.getByRole('radio', {name: 'Main, 1'})).toBeVisible();
    expect(screen.getByText(/1 answer needs attention/)).toBeVisible();
  });

  it('skips a section with nothing to show', async () => {
    const [first, second] = incomeForm.sections[0].fields;
    renderForm({
      rules: [],
      sections: [
        {key: 'a', title: 'A', fields: [first]},
        {key: 'b', title: 'B', fields: [second]},
      ],
    });
    expect(screen.getByText('Step 1 of 2')).toBeVisible();
    await press('Yes', 'radio');
    expect(screen.getByText('Step 1 of 3')).toBeVisible();
  });

  it('shows what the eligibility rules advise, and still submits', async () => {
    const rules = [
      {
        when: {key: 'Amount', greater: '500'},
        outcome: 'decline',
        reason: 'Too large',
      },
    ];
    const {onSubmit} = renderForm(
      {...amountForm, rules},
      {answers: {Amount: '501'}, step: 1},
    );
    expect(screen.getByText('Likely to be declined')).toBeVisible();
    await press('Submit');
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('of 250 fields renders only the field typed in and those that depend on it', () => {
    const plain = Array.from({length: 248}, (_, n) => field(`f${n}`, 'number'));
    const frames = jest.spyOn(fieldFrame, 'Field');
    renderForm(
      formOf(
        ...plain,
        field('sum', 'number', {formula: 'f7 + f8'}),
        field('why', 'text', {showIf: {key: 'sum', greater: '3'}}),
      ),
    );
    const seventh = input('f7');
    frames.mockClear();
    fireEvent.changeText(seventh, '5');
    expect(frames.mock.calls.map(([{label}]) => label)).toEqual([
      'f7',
      'sum',
      'why',
    ]);
    screen.unmount();
    frames.mockRestore();
  });
});

describe('a photo', () => {
  const photoForm = formOf(field('Amount', 'currency'), field('ID', 'photo'));

  it('is taken only once what was typed has been saved', async () => {
    const {takePhoto, saved} = renderForm(photoForm);
    let savedByThen;
    takePhoto.mockImplementation(async () => {
      savedByThen = saved();
      return {kind: 'cancelled'};
    });
    fireEvent.changeText(input('Amount'), '2500');
    await press('Take photo: ID');
    expect(savedByThen).toMatchObject({answers: {Amount: '2500'}, step: 0});
  });

  it('over 1 MB is not kept, and is retaken at a lower quality', async () => {
    const {takePhoto, saved} = renderForm(photoForm);
    takePhoto.mockResolvedValueOnce({
      kind: 'taken',
      jpeg: new Uint8Array(1024 * 1024 + 1),
    });
    await press('Take photo: ID');
    expect(screen.getByRole('alert')).toHaveTextContent(/over 1 MB/);
    await press('Take photo: ID');
    const [[first], [second]] = takePhoto.mock.calls;
    expect(first.maxPx).toBe(1600);
    expect(second.quality).toBeLessThan(first.quality);
    expect(saved()).toMatchObject({
      answers: {ID: 'photo-1'},
      attachmentIds: ['photo-1'],
    });
  });

  it('that cannot be saved leaves the earlier one in place', async () => {
    const {attachments, saved} = renderForm(photoForm);
    await press('Take photo: ID');
    attachments.save.mockRejectedValueOnce(new Error('Disk full'));
    await press('Retake: ID');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(saved().answers).toEqual({ID: 'photo-1'});
  });

  it('whose file is lost must be taken again before Submit', async () => {
    const {onSubmit} = renderForm(photoForm, {answers: {ID: 'gone'}, step: 1});
    await screen.findByText(/Take it again/);
    await press('Submit');
    expect(onSubmit).not.toHaveBeenCalled();
    await press('Retake: ID');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('that was hidden while an amount was retyped comes back, though its file was purged', async () => {
    const {files, saved} = renderForm(
      formOf(
        field('Amount', 'currency'),
        field('Deed', 'photo', {showIf: {key: 'Amount', greater: '500'}}),
      ),
    );
    enter('Amount', '900');
    await press('Take photo: Deed');
    enter('Amount', '');
    expect(saved().attachmentIds).toEqual([]);
    files.clear();
    await act(async () => fireEvent.changeText(input('Amount'), '950'));
    expect(files.get(saved().answers.Deed)).toHaveLength(9);
    expect(screen.getByRole('button', {name: 'View: Deed'})).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is refused after the tenth', async () => {
    const {takePhoto} = renderForm(
      formOf(...Array.from({length: 11}, (_, n) => field(`P${n}`, 'photo'))),
    );
    for (let n = 0; n < 11; n++) {
      await press(`Take photo: P${n}`);
    }
    expect(takePhoto).toHaveBeenCalledTimes(10);
    expect(screen.getByRole('alert')).toHaveTextContent(/10 photos at most/);
  });
});

describe('a signature', () => {
  it('is saved only once something is drawn', async () => {
    const {readPad, saved} = renderForm(
      formOf(field('Applicant', 'signature')),
    );
    await press('Sign: Applicant');
    await press('Save signature');
    expect(screen.getByText('Sign before saving.')).toBeOnTheScreen();
    readPad.mockResolvedValue('iVBORw==');
    await press('Save signature');
    expect(saved().answers).toEqual({Applicant: 'signature-1'});
  });
});

describe('a location', () => {
  const geoForm = formOf(field('Farm', 'geo', {required: true}));

  it('comes from the GPS', async () => {
    const {location, saved} = renderForm(geoForm);
    location.requestPermission.mockResolvedValue('granted');
    location.currentFix.mockResolvedValue({
      lat: 2.2,
      lng: -75.6,
      accuracyM: 12,
    });
    await press('Use my location: Farm');
    expect(saved().answers).toEqual({Farm: {lat: 2.2, lng: -75.6}});
    expect(screen.getByText('Accurate to 12 m')).toBeVisible();
  });

  it('can be set by hand when permission is denied', async () => {
    const {location, saved} = renderForm(geoForm);
    location.requestPermission.mockResolvedValue('denied');
    await press('Use my location: Farm');
    expect(screen.getByRole('alert')).toHaveTextContent(/not allowed/);
    await press('Set it by hand');
    fireEvent.changeText(input('Coordinates'), '2.2, -75.6');
    await press('Use this place');
    expect(saved().answers).toEqual({Farm: {lat: 2.2, lng: -75.6}});
  });
});
