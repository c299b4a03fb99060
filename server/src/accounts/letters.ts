import {
  CODE_DIGITS,
  INVITATION_DAYS,
  RESET_MINUTES,
  type MailLanguage,
} from '@vereda/domain/accounts/codes';
import {Refusal} from '@vereda/domain/wire/errors';
import {readInstitution} from '../institution/settings';
import type {Services} from '../platform/subject';

type Purpose = 'invitation' | 'reset';

type Letter = (words: {name: string; institution: string; code: string}) => {
  subject: string;
  paragraphs: string[];
};

const LETTERS: Record<Purpose, Record<MailLanguage, Letter>> = {
  invitation: {
    en: ({name, institution, code}) => ({
      subject: 'Your invitation to Vereda',
      paragraphs: [
        `Hello ${name},`,
        'Your Vereda account is ready. Open the app, tap “I have an invitation code”, and enter this email address and this code:',
        code,
        `It works once, for ${INVITATION_DAYS} days. Do not share it with anyone.`,
        institution,
      ],
    }),
    es: ({name, institution, code}) => ({
      subject: 'Tu invitación a Vereda',
      paragraphs: [
        `Hola, ${name}:`,
        'Tu cuenta de Vereda está lista. Abre la aplicación, toca “Tengo un código de invitación” y escribe este correo y este código:',
        code,
        `Sirve una sola vez y vence en ${INVITATION_DAYS} días. No lo compartas con nadie.`,
        institution,
      ],
    }),
  },
  reset: {
    en: ({name, institution, code}) => ({
      subject: 'Your code to reset your Vereda password',
      paragraphs: [
        `Hello ${name},`,
        'Enter this code in Vereda to choose a new password:',
        code,
        `It works once, for ${RESET_MINUTES} minutes. Do not share it with anyone. If you did not ask for it, ignore this email: your password has not changed.`,
        institution,
      ],
    }),
    es: ({name, institution, code}) => ({
      subject: 'Tu código para restablecer la contraseña de Vereda',
      paragraphs: [
        `Hola, ${name}:`,
        'Escribe este código en Vereda para elegir una contraseña nueva:',
        code,
        `Sirve una sola vez y vence en ${RESET_MINUTES} minutos. No lo compartas con nadie. Si no lo pediste, ignora este correo: tu contraseña no ha cambiado.`,
        institution,
      ],
    }),
  },
};

export async function mailCode(
  services: Services,
  purpose: Purpose,
  {
    email,
    name,
    language,
  }: {email: string; name: string; language: MailLanguage},
  code: string,
) {
  const {subject, paragraphs} = LETTERS[purpose][language]({
    name,
    institution: (await readInstitution(services)).name,
    code: `${code.slice(0, CODE_DIGITS / 2)} ${code.slice(CODE_DIGITS / 2)}`,
  });
  try {
    await services.mailer.send({
      to: email,
      subject,
      text: paragraphs.join('\n\n'),
    });
  } catch (err) {
    services.log.warn({err}, 'mail was not sent');
    throw new Refusal('mail_failed');
  }
}
