import type {MailStandIn} from '../../dev/standIns/mail';
import {eventually} from './eventually';

export const mailsTo = ({inbox}: MailStandIn, email: string) =>
  inbox.filter(({to}) => to.includes(email));

/** Waits for the first, second… mail to an address, and gives its code as printed. */
export async function codeMailedTo(mail: MailStandIn, email: string, nth = 1) {
  const {text} = await eventually(() => mailsTo(mail, email)[nth - 1]);
  return text.match(/^\d{4} \d{4}$/m)[0];
}
