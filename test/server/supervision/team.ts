import {anApplicant, anApplication} from '../../support/records';
import {north} from './support';

/** An agent whose morning went well but for what is passed in: a ping's changes, or when pings stop. */
export async function addWorkingAgent(
  lender,
  field,
  name,
  {km = 0, until = 0, fix = _minute => ({}), teamId = lender.team.id} = {},
) {
  const agent = await lender.addUser('agent', {name, teamId});
  await field.startShift(agent, -181);
  await field.ping(agent, -180, until, minute => ({
    ...north(km * Math.min(1, (minute + 180) / 30)),
    ...fix(minute),
  }));
  await field.complete(agent, 'Luis Alberto Perdomo', -150);
  return agent;
}

/** Gives each of several agents one problem. Beto has none, and is free to help. */
export async function plantProblems(lender, field) {
  const add = (name, habits?) => addWorkingAgent(lender, field, name, habits);
  await lender.connectCore();
  const template = await lender.publishForm();

  async function leaveWaiting(mode, status, hoursAgo) {
    lender.controls.clockOffsetMs -= hoursAgo * 3_600_000;
    lender.core.setMode(mode);
    const application = await lender.submit(template);
    await lender.untilStatus(application, status);
    lender.core.setMode('approve');
    lender.controls.clockOffsetMs += hoursAgo * 3_600_000;
    return application;
  }
  const referral = await leaveWaiting('refer', 'referred', 100);
  const failure = await leaveWaiting('500', 'error', 2);

  const beto = await add('Beto Calderón', {km: 11});
  const late = await add('Carla Méndez', {km: -2});
  const farVisit = await field.book(late, 'Marleny Osorio Vargas', 10, {
    status: 'confirmed',
    ...north(13),
  });

  const absent = await lender.addUser('agent', {name: 'Darío Quintero'});
  const waiting = [
    await field.book(absent, 'Hernán Losada', -60, {status: 'confirmed'}),
    await field.book(absent, 'Yolanda Parra', 120, north(9)),
  ];

  const silent = await add('Elsa Rojas', {
    km: 4,
    until: -50,
    fix: () => ({battery: 6}),
  });
  const faker = await add('Fabio Luna', {
    km: 6,
    fix: minute => ({mocked: minute > -60 && minute < -50}),
  });
  const fakeVisit = await field.complete(faker, 'Nubia Cano', -55, {
    ...north(0),
    mocked: true,
  });
  const jumper = await add('Gloria Sierra', {
    fix: minute => north(minute < -90 ? -10 : 8.5),
  });
  const distant = await add('Hugo Trujillo', {km: 1});
  const distantVisit = await field.complete(
    distant,
    'Omar Puentes',
    -20,
    north(1),
  );

  const captures = [];
  for (const [agent, idNumber] of [
    [beto, '55.123.456'],
    [distant, '55123456'],
  ]) {
    const applicant = await agent.save(
      'applicant',
      anApplicant(agent, {idNumber}),
    );
    captures.push(
      await agent.save(
        'application',
        anApplication(agent, applicant, template, {
          updatedAt: field.inMinutes(0),
        }),
      ),
    );
  }

  await Promise.all(
    captures.map(capture =>
      lender.untilStatus(capture, 'approved', lender.supervisor),
    ),
  );

  return {
    agents: {beto, late, absent, silent, faker, jumper, distant},
    records: {
      referral,
      failure,
      farVisit,
      waiting,
      fakeVisit,
      distantVisit,
      captures,
    },
    template,
  };
}
