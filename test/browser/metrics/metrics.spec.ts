import {MAX_METRICS} from '@vereda/domain/records/metricDefinition';
import {aMetric} from '../../security/support/fixtures';
import {expect, test} from '../support';
import {choose} from '../templates/builder';
import {cardOf, decideApplications} from './steps';

test('an administrator builds “average approved amount, target 2,000”, and a supervisor sees it charted', async ({
  lender,
  openPhone,
}) => {
  const name = 'Average approved amount';
  await decideApplications(lender, {
    approved: ['1500', '2100.50'],
    declined: ['9000'],
  });
  const admin = await openPhone(lender.admin);
  // The first call for figures is still under way when the metric is saved.
  await admin.page.route('**/metrics?*', () => {}, {times: 1});
  await admin.openTab('Metrics');
  await admin.press('New metric');

  await choose(admin, 'Calculation', 'Average');
  await admin.fill('Target', 'plenty');
  await admin.press('Save metric');
  await admin.see('Give the metric a name.');
  await admin.see('Choose an amount or number.');

  await admin.fill('Name', name);
  await admin.fill('Target', '$2,000 ');
  await choose(admin, 'Average of', 'Amount');
  await expect(cardOf(admin, name)).toContainText('USD 4,200.17');
  await admin.press('Add condition');
  await choose(admin, 'Field', 'Status');
  await choose(admin, 'Value', 'Approved');
  await expect(cardOf(admin, name)).toContainText('USD 1,800.25');
  await admin.expectAccessible();
  await admin.press('Save metric');
  await admin.seeNo('Preview');
  await expect(cardOf(admin, name)).toContainText('USD 1,800.25');

  const supervisor = await openPhone(lender.supervisor);
  await supervisor.openTab('Metrics');
  const card = cardOf(supervisor, name);
  await expect(card).toContainText('Target: USD 2,000.00Behind');
  await card.getByRole('img', {name: /USD\s1,800\.25/}).click();
  await expect(card).toContainText(/\d \w+: USD\s1,800\.25/);
  await expect(
    supervisor.page.getByRole('button', {name: /New metric|Edit/}),
  ).toHaveCount(0);
});

test('offline, the last figures show with their age, also after a restart', async ({
  lender,
  openPhone,
}) => {
  const template = await decideApplications(lender, {
    approved: ['800'],
    declined: [],
  });
  const phone = await openPhone(lender.supervisor);
  const requested = cardOf(phone, 'Amount requested');
  await phone.openTab('Metrics');
  await expect(requested).toContainText('USD 800.00');

  await phone.goOffline();
  await lender.submit(template, {answers: {amount: '150'}});
  await phone.reload();
  await phone.openTab('Metrics');
  await phone.see('No connection. Last updated');
  await expect(requested).toContainText('USD 800.00');
  await phone.press('Month');
  await phone.see('no figures for this period');
  await phone.press('Ranking: Amount requested');
  await phone.see('no figures for this period');
  await phone.seeNo(/Loading|No ranking/);
  await phone.press('Back');

  await phone.goOnline();
  await expect(requested).toContainText('USD 950.00');
});

test('a built-in metric is named in each language until it is renamed', async ({
  lender,
  openPhone,
}) => {
  const stored = async () =>
    (await lender.admin.download('metricDefinition')).find(
      ({target}) => target,
    );
  const phone = await openPhone(lender.admin, {language: 'es'});
  await phone.openTab('Métricas');
  await phone.press('Editar: Tasa de conversión');
  await phone.fill('Meta', '7 %');
  await phone.press('Guardar métrica');
  await expect
    .poll(stored)
    .toMatchObject({name: 'Conversion rate', target: 0.07});

  await phone.press('Editar: Tasa de conversión');
  await expect(phone.field('Meta')).toHaveValue('7');
  await phone.fill('Nombre', 'Efectividad');
  await phone.press('Guardar métrica');
  await expect.poll(stored).toMatchObject({name: 'Efectividad'});
  await expect(cardOf(phone, 'Efectividad')).toContainText('Meta: 7%');

  await phone.press('Editar: Efectividad');
  await phone.press('Eliminar métrica');
  await phone.press('Eliminar');
  await expect.poll(stored).toBeUndefined();
  await phone.seeNo('Efectividad');
});

test('an agent gets a tip from their own figures, which their supervisor reaches from the ranking', async ({
  lender,
  openPhone,
}) => {
  await decideApplications(lender, {
    approved: ['500'],
    declined: Array(4).fill('500'),
  });
  const agent = await openPhone(lender.agent);
  await agent.press(/My figures/);
  await agent.see('1 of your 5 applications');
  await agent.expectAccessible();

  const supervisor = await openPhone(lender.supervisor);
  await supervisor.openTab('Metrics');
  await supervisor.press('Ranking: Conversion rate');
  await supervisor.see('1 of 5 applications');
  await supervisor.expectAccessible();
  await supervisor.press(/Ana Trujillo/);
  await supervisor.see('Check before you submit');
});

test('a metric that a colleague has left no room for says so', async ({
  lender: {admin},
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.goOffline();
  await phone.openTab('Metrics');
  await phone.press('New metric');
  await phone.fill('Name', 'New zones');
  await phone.press('Save metric');
  const {length} = await admin.download('metricDefinition');
  for (let count = length; count < MAX_METRICS; count++) {
    await admin.save('metricDefinition', aMetric());
  }
  await phone.goOnline();
  await phone.see(`${MAX_METRICS} metrics`);
});
