import {changeInstitution} from '@vereda/domain/institution/wire';
import type {Lender} from '../../support/lender';
import type {Phone} from '../support';

/** So that no test runs across midnight. */
function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** Submits one application for each amount, and has the core decide it. */
export async function decideApplications(
  lender: Lender,
  amounts: {approved: string[]; declined: string[]},
) {
  await lender.admin.call(changeInstitution, {body: {timeZone: zoneAtNoon()}});
  await lender.connectCore();
  const template = await lender.publishForm();
  for (const [status, each] of Object.entries(amounts)) {
    lender.core.setMode(status === 'approved' ? 'approve' : 'decline');
    for (const amount of each) {
      await lender.untilStatus(
        await lender.submit(template, {answers: {amount}}),
        status,
      );
    }
  }
  return template;
}

export const cardOf = ({page}: Phone, name: string) =>
  page.getByRole('group', {name, exact: true}).last();
