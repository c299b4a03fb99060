import {listConnections, saveConnection} from '@vereda/domain/coreBanking/wire';
import type {Backend} from '../backend';
import {idFor} from './dice';
import type {Staff} from './lender';

const CONNECTION_ID = idFor('The core stand-in');

export const connectCore = ({core}: Backend, {admin}: Staff) =>
  admin?.call(saveConnection, {
    params: {id: CONNECTION_ID},
    body: core.connection,
  });

/** Each run's core stand-in is new, with another address and no memory. */
export async function reconnectCore(backend: Backend, staff: Staff) {
  for (const supervisor of staff.supervisors) {
    const applicants = await supervisor.download('applicant');
    for (const application of await supervisor.download('application')) {
      const {id, applicantId, coreRef, status, decisionReasons} = application;
      if (
        coreRef &&
        (status === 'approved' ||
          status === 'declined' ||
          status === 'referred')
      ) {
        backend.core.remember({
          applicationId: id,
          coreRef,
          status,
          reasons: decisionReasons,
          clientName:
            applicants.find(person => person.id === applicantId)?.fullName ??
            '',
        });
      }
    }
  }

  // Whoever tries the app may have pointed the connection at a core of their own.
  const {connections = []} =
    (await staff.admin?.call(listConnections, {})) ?? {};
  const ours = connections.find(({id}) => id === CONNECTION_ID);
  if (
    ours?.kind === 'http' &&
    /^https:\/\/127\.0\.0\.1:\d+$/.test(ours.baseUrl)
  ) {
    await connectCore(backend, staff);
  }
}
