import {randomBytes, randomInt, randomUUID} from 'node:crypto';

export const TOWN = {lat: 2.1959, lng: -75.6278};

export const AMOUNT_FIELD = {
  key: 'amount',
  label: 'Amount',
  type: 'currency',
  required: true,
  min: 100,
  meaning: 'amount',
};

const now = () => new Date().toISOString();

export const aProduct = (changes = {}) => ({
  id: randomUUID(),
  name: 'Business loan',
  type: 'loan',
  coreProductCode: 'MICRO',
  active: true,
  ...changes,
});

export const aTemplate = (
  product,
  {fields = [AMOUNT_FIELD], ...changes} = {},
) => ({
  id: randomUUID(),
  productId: product.id,
  sections: [{key: 'request', title: 'Request', fields}],
  ...changes,
});

export const anApplicant = (agent, changes = {}) => ({
  id: randomUUID(),
  fullName: 'Rosa Elena Cuéllar',
  idNumber: String(randomInt(1e9, 2e9)),
  phone: '3105550142',
  address: 'Vereda El Mesón',
  consentAt: now(),
  createdBy: agent.id,
  ...changes,
});

export const anApplication = (agent, applicant, template, changes = {}) => ({
  id: randomUUID(),
  applicantId: applicant.id,
  productId: template.productId,
  templateId: template.id,
  templateVersion: template.version,
  agentId: agent.id,
  answers: {amount: '2500'},
  attachments: [],
  status: 'queued',
  attempt: 0,
  decisionReasons: [],
  timeline: [],
  updatedAt: now(),
  ...changes,
});

export const anAppointment = (agent, applicant, changes = {}) => ({
  id: randomUUID(),
  applicantId: applicant.id,
  agentId: agent.id,
  start: now(),
  durationMin: 30,
  ...TOWN,
  status: 'scheduled',
  history: [],
  updatedAt: now(),
  ...changes,
});

/** Bytes that start as a JPEG does. They are no picture. */
export const aJpeg = (size = 2000) =>
  Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(size - 3)]);

/** Answers a photo field with a file, and gives the attachment that it lists. */
export function attach(application, key, file) {
  const attachment = {
    id: randomUUID(),
    applicationId: application.id,
    kind: 'photo',
    bytes: file.length,
  };
  application.attachments.push(attachment);
  application.answers[key] = attachment.id;
  return attachment;
}
