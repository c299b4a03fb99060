import {fieldsOf} from '@vereda/domain/forms/fields';
import {prefillAnswers} from '@vereda/domain/forms/prefill';
import type {Applicant} from '@vereda/domain/records/applicant';
import type {
  Answers,
  Application,
  Attachment,
} from '@vereda/domain/records/application';
import type {Point} from '@vereda/domain/records/values';
import {MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {NEW_INSTITUTION} from '@vereda/domain/records/institution';
import type {Dice} from './dice';
import {inventName, inventPhone} from './people';
import type {Pictures} from './pictures';
import {INSURANCE, LOAN, SAVINGS} from './products';

/** The loan's rules decline a strained household, and refer a large amount. */
const OFFERS = {
  loan: LOAN,
  strainedLoan: LOAN,
  largeLoan: LOAN,
  savings: SAVINGS,
  insurance: INSURANCE,
};
export type Request = keyof typeof OFFERS;

export interface Dossier {
  /** With their consent. */
  applicant: Applicant;
  application: Application;
  files: {attachment: Attachment; bytes: Buffer}[];
}

/** Answers for the questions of every form, where any option will not do. */
function inventFacts(dice: Dice, request: Request): Answers {
  const {between, pick} = dice;
  const isLarge = request === 'largeLoan';
  const expenses = between(900_000, 2_200_000, 50_000);
  const debts = dice.chance(0.3) ? between(80_000, 300_000, 10_000) : 0;
  const surplus =
    request === 'strainedLoan'
      ? between(40_000, 160_000, 10_000)
      : between(550_000, 1_300_000, 50_000) * (isLarge ? 3 : 1);
  const amount = isLarge
    ? between(11_000_000, 18_000_000, 500_000)
    : between(1_200_000, 6_500_000, 100_000);
  return {
    date_of_birth: `${between(1968, 2002)}-0${between(1, 9)}-${between(10, 28)}`,
    activity: pick([
      'Farming',
      'Farming',
      'Farming',
      'Shop',
      'Shop',
      'Workshop',
    ]),
    crops: ['Coffee', pick(['Cacao', 'Plantain', 'Beans'])],
    income: String(expenses + debts + surplus),
    expenses: String(expenses),
    has_debts: debts ? 'Yes' : 'No',
    ...(debts > 0 && {debt_payments: String(debts)}),
    amount: String(amount),
    term: String(isLarge ? 36 : between(12, 24, 6)),
    deposit: String(between(50_000, 400_000, 10_000)),
    beneficiary: inventName(dice),
    beneficiary_phone: inventPhone(dice),
  };
}

interface Interview {
  applicant: Applicant & Point;
  request: Request;
  endMs: number;
}

/** An application as it stands when the agent presses Submit. With no pictures, a draft. */
export function inventDossier(
  dice: Dice,
  {applicant, request, endMs}: Interview,
  pictures?: Pictures,
): Dossier {
  const {template} = OFFERS[request];
  const {lat, lng, createdBy: agentId} = applicant;
  const id = dice.id();
  const createdAt = toInstant(endMs - dice.between(12, 20) * MINUTE_MS);
  const facts: Answers = {
    ...inventFacts(dice, request),
    ...prefillAnswers(template, applicant),
    place: {lat, lng},
  };
  const shots: Record<string, Buffer> | undefined = pictures && {
    id_photo: pictures.idCard,
    business_photo:
      {Farming: pictures.farm, Shop: pictures.shop}[String(facts.activity)] ??
      pictures.house,
    signature: dice.pick(pictures.signatures),
  };

  const answers: Answers = {};
  const files: Dossier['files'] = [];
  for (const {key, type, options} of fieldsOf(template)) {
    const bytes = shots?.[key];
    const answer = bytes
      ? dice.id()
      : (facts[key] ?? (options && dice.pick(options)));
    if (answer) {
      answers[key] = answer;
    }
    if (bytes) {
      const kind = type === 'photo' ? type : 'signature';
      files.push({
        attachment: {
          id: String(answer),
          applicationId: id,
          kind,
          bytes: bytes.length,
        },
        bytes,
      });
    }
  }

  return {
    applicant: {
      ...applicant,
      consentAt: createdAt,
      consentBy: agentId,
      consentText: NEW_INSTITUTION.consentText,
      updatedAt: createdAt,
    },
    application: {
      id,
      applicantId: applicant.id,
      productId: template.productId,
      templateId: template.id,
      templateVersion: template.version,
      agentId,
      answers,
      attachments: files.map(({attachment}) => attachment),
      attempt: 0,
      decisionReasons: [],
      timeline: [],
      createdAt,
      updatedAt: toInstant(endMs),
      ...(pictures
        ? {
            status: 'queued',
            submittedAt: toInstant(endMs),
            submitLat: lat,
            submitLng: lng,
          }
        : {status: 'draft', step: template.sections.length - 1}),
    },
    files,
  };
}
