import type {MailLanguage} from '@vereda/domain/accounts/codes';
import type {Mail} from '../platform/mailer';

interface Addressee {
  email: string;
  language: MailLanguage;
}

type Wording = Record<MailLanguage, Omit<Mail, 'to'>>;

const FAREWELL: Wording = {
  en: {
    subject: 'Your data in Vereda has been erased',
    text: 'Your Vereda account is closed. Your name, email address and location history have been erased. The applications and visits that you recorded stay with the institution, without your name.',
  },
  es: {
    subject: 'Tus datos en Vereda fueron eliminados',
    text: 'Tu cuenta de Vereda está cerrada. Se eliminaron tu nombre, tu correo y tu historial de ubicaciones. Las solicitudes y visitas que registraste quedan en la institución, sin tu nombre.',
  },
};

const RECEIPT: Wording = {
  en: {
    subject: 'Vereda receipt',
    text: 'A person’s data has been erased, or an account’s access or password has changed. Keep this message: if an earlier backup is ever restored, whoever runs the server needs the lines below so that this is not undone. They name nobody.',
  },
  es: {
    subject: 'Comprobante de Vereda',
    text: 'Se eliminaron los datos de una persona, o cambió el acceso o la contraseña de una cuenta. Guarda este mensaje: si alguna vez se restaura una copia de seguridad anterior, quien opera el servidor necesitará estas líneas para que ese cambio no se pierda. No nombran a nadie.',
  },
};

export const farewellLetter = ({email, language}: Addressee): Mail => ({
  to: email,
  ...FAREWELL[language],
});

export const receiptLetter = (
  {email, language}: Addressee,
  receipts: string[],
): Mail => ({
  to: email,
  subject: RECEIPT[language].subject,
  text: [RECEIPT[language].text, '', ...receipts].join('\n'),
});
