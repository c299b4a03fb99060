export const at = time => `2027-01-08T${time}:00.000Z`;

export const idOf = n =>
  `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export const kmNorth = km => ({lat: km / 111.19508, lng: 0});

/** A visit on a road that runs north, known by its kilometre. */
export const visit = (km, time, status = 'scheduled') => ({
  id: idOf(km),
  ...kmNorth(km),
  start: at(time),
  durationMin: 30,
  status,
});
