import {readPings} from '@vereda/server/tracking/pings';

const ALL_TIME = {from: '-infinity', to: 'infinity'};

/** Every ping that the server holds for an agent, opened and in order of time. */
export const storedPings = ({server}, agent) =>
  readPings(server.services, agent.id, ALL_TIME);
