import type {Phone} from '../support';

export async function openLink(phone: Phone, name: string) {
  await phone.openTab('Institution');
  await phone.press(new RegExp(`^${name}`));
  return phone;
}
