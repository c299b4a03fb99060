import {fieldDayAt} from '../../server/supervision/support';
import {plantProblems} from '../../server/supervision/team';
import {test} from '../support';
import {audit, tour} from './tour';

test('axe finds nothing on any screen of a supervisor’s day', async ({
  lender,
  openPhone,
}) => {
  await plantProblems(lender, fieldDayAt(lender));
  const phone = await openPhone(lender.supervisor);
  await audit(phone, 'things need attention');
  await tour(phone, [
    [/more here$/, 'At this spot'],
    ['Close'],
    ['Queue', 'Repeated ID'],
    [/Repeated ID/, 'captured twice'],
    ['Add a note', 'The agent sees it too'],
    ['Close'],
    ['Back'],
    ['Appointments', 'Omar Puentes'],
    [/^Omar Puentes/, 'from the pin'],
    ['Back'],
    ['Metrics', 'By day'],
    ['Team', 'Agents ·'],
    [/^Darío Quintero, /, 'Reassign the day'],
    ['Expand panel'],
    ['Reassign the day', 'Best placed first'],
  ]);
});
