import {followPlan, restOfDay} from '@vereda/domain/routes/day';
import {at, idOf, kmNorth, visit} from './sampleVisits';

const dayAt = (time, visits, position?) =>
  restOfDay(visits, Date.parse(at(time)), position);

describe('the rest of a day', () => {
  it('plans the earliest 25 upcoming visits and lists the others', () => {
    const upcoming = Array.from({length: 27}, (_, n) =>
      visit(n, `10:${50 - n}`),
    );
    const {request, overflow} = dayAt('08:00', [
      visit(99, '07:00', 'completed'),
      ...upcoming,
    ]);
    expect(request.stops).toEqual(upcoming.slice(2).reverse());
    expect(overflow).toEqual([upcoming[1], upcoming[0]]);
  });

  it('sets out from the visit under way, once that is over', () => {
    const underWay = {
      ...visit(3, '09:00', 'checkedIn'),
      checkIn: {at: at('09:10')},
    };
    expect(dayAt('09:15', [underWay]).request).toEqual({
      origin: kmNorth(3),
      departAt: at('09:40'),
      stops: [],
    });
  });
});

describe('following a plan', () => {
  const stops = [visit(1, '11:00'), visit(3, '10:30'), visit(5, '10:00')];
  const plan = {stops, speedKmh: 30};
  function follow(visits, followed = plan) {
    const route = followPlan(
      dayAt('07:00', visits, kmNorth(0)).request,
      followed,
      120,
    );
    return [route.order, ...route.stops.map(({id}) => id)];
  }

  it('keeps its order as visits are done', () => {
    expect(follow(stops)).toEqual(['optimized', ...[1, 3, 5].map(idOf)]);
    expect(follow(stops.slice(1))).toEqual(['optimized', ...[3, 5].map(idOf)]);
  });

  it('fits a new visit in on the way', () => {
    expect(follow([...stops, visit(4, '10:00')])).toEqual([
      'adjusted',
      ...[1, 3, 4, 5].map(idOf),
    ]);
  });

  it('never lets a visit that moved to the evening hold up the morning', () => {
    expect(follow([visit(1, '18:00'), ...stops.slice(1)])).toEqual([
      'adjusted',
      ...[3, 5, 1].map(idOf),
    ]);
  });

  it('goes by start time when the plan is another day’s', () => {
    const stale = {...plan, stops: [visit(9, '10:00')]};
    expect(follow(stops, stale)).toEqual(['booked', ...[5, 3, 1].map(idOf)]);
  });
});
