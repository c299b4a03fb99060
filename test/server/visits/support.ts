import {randomUUID} from 'node:crypto';
import {anApplicant, anAppointment} from '../../support/records';

export const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

/** Books a visit an hour ago for a new applicant. */
export async function book(sender, changes = {}, agent = sender) {
  const applicant = await sender.save('applicant', anApplicant(sender));
  return sender.save(
    'appointment',
    anAppointment(agent, applicant, {updatedAt: minutesAgo(60), ...changes}),
  );
}

export const aReassignment = (visit, agent, minutes = 0) => ({
  id: randomUUID(),
  appointmentId: visit.id,
  agentId: agent.id,
  updatedAt: minutesAgo(minutes),
});

export const resultOf = async (sender, entity, record) =>
  (await sender.send(entity, [record]))[0];
