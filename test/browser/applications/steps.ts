import {AMOUNT_FIELD} from '../../support/records';
import {expect, type Phone} from '../support';

export const NAME = 'Rosa Elena Cuéllar';
export const ID_NUMBER = '1.075.222.333';

export const WITH_DOCUMENTS = [
  {key: 'request', title: 'Request', fields: [AMOUNT_FIELD]},
  {
    key: 'documents',
    title: 'Documents',
    fields: [
      {key: 'card', label: 'ID card', type: 'photo', required: true},
      {key: 'signed', label: 'Signature', type: 'signature', required: true},
    ],
  },
];

export async function consentAndStart(phone: Phone) {
  await phone.press('The applicant agrees');
  await phone.press('Start application');
  await phone.see(/^Saved$/);
}

/** From Today or Applications to an open form, for a new applicant and the only product. */
export async function startApplication(
  phone: Phone,
  {name = NAME, idNumber = ID_NUMBER} = {},
) {
  await phone.press('New application');
  await phone.press('New applicant');
  await phone.fill('Full name', name);
  await phone.fill('ID number', idNumber);
  await phone.press('Continue');
  await consentAndStart(phone);
}

export const picture = (phone: Phone, label: string) =>
  phone.page.getByRole('button', {name: `View: ${label}`});

export async function photograph(phone: Phone, label: string) {
  await phone.press(`Take photo: ${label}`);
  await phone.takePhoto();
  await expect(picture(phone, label)).toBeVisible();
}

export async function signFor(phone: Phone, label: string) {
  await phone.press(`Sign: ${label}`);
  await phone.sign();
  await phone.press('Save signature');
  await expect(picture(phone, label)).toBeVisible();
}

/** Fills in a form of `WITH_DOCUMENTS`, and stays on its last section. */
export async function fillWithDocuments(phone: Phone) {
  await phone.fill('Amount', '2500');
  await phone.press('Next');
  await photograph(phone, 'ID card');
  await signFor(phone, 'Signature');
}

/** From a form's last section. */
export async function reviewAndSubmit(phone: Phone) {
  await phone.press('Next');
  await phone.press('Submit');
}

/** The whole of `lender.publishForm()`'s form, ending on the application's detail. */
export async function apply(phone: Phone, amount = '2500') {
  await startApplication(phone);
  await phone.fill('Amount', amount);
  await reviewAndSubmit(phone);
}

export const seeOutcome = (phone: Phone, name: string) =>
  expect(phone.page.getByRole('heading', {name, exact: true})).toBeVisible();

export const seePending = (phone: Phone, count: number) =>
  expect(phone.field(`Pending sync, ${count}`)).toBeVisible();

/** Kills the app, and opens the applicant's draft again from Today. */
export async function reopen(phone: Phone) {
  await phone.reload();
  await phone.press(new RegExp(NAME));
}

/** Finding signal starts a sync, whichever screen is open. */
export async function syncNow(phone: Phone) {
  await phone.goOffline();
  await phone.goOnline();
}

export async function openFromList(phone: Phone) {
  await phone.openTab('Applications');
  await phone.press(new RegExp(`^${NAME}`));
}
