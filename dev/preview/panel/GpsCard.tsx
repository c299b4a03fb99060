import {useState} from 'react';
import {pointSchema, type Point} from '@vereda/domain/records/values';
import {useStore} from 'zustand';
import {formatPoint} from '@vereda/domain/text/coordinates';
import {offsetBy, TOWN} from '../../town';
import {StreetMap} from '../map/StreetMap';
import {Card, Choice} from './controls';
import type {Handset} from './handset';

const RECEPTION = [
  ['good', 'Good'],
  ['weak', 'Weak'],
  ['mocked', 'Mocked'],
  ['silent', 'No fix'],
] as const;

const COORDINATES = /^\s*(-?[\d.]+)[\s,]+(-?[\d.]+)\s*$/;

export function GpsCard({handset: {conditions}}: {handset: Handset}) {
  const {position, destination, gps} = useStore(conditions);
  const [jumps, setJumps] = useState(0);
  const coordinates = formatPoint(position);

  function jumpTo(point: Point) {
    conditions.setState({position: point});
    setJumps(jumps + 1);
  }

  function readTyped(input: HTMLInputElement) {
    const [, lat, lng] = COORDINATES.exec(input.value) ?? [];
    const {data} = pointSchema.safeParse({lat: Number(lat), lng: Number(lng)});
    input.setCustomValidity(data ? '' : `Type it like ${coordinates}`);
    if (data && input.value !== coordinates) {
      jumpTo(data);
    }
  }

  return (
    <Card
      icon="location-arrow"
      title="GPS"
      aside={
        <input
          key={coordinates}
          className="coordinates"
          aria-label="Latitude and longitude"
          defaultValue={coordinates}
          onBlur={event => readTyped(event.target)}
          onKeyDown={({key, currentTarget}) => {
            if (key === 'Enter') {
              readTyped(currentTarget);
              currentTarget.reportValidity();
            }
          }}
        />
      }>
      {destination && formatPoint(destination) !== coordinates && (
        <button className="primary" onClick={() => jumpTo(destination)}>
          Follow the directions to the visit
        </button>
      )}
      <div className="small-map">
        <StreetMap
          label="Click to move the phone"
          markers={[
            {
              id: 'phone',
              label: 'The phone',
              view: <span className="position" />,
              ...position,
            },
          ]}
          frame={{
            key: String(jumps),
            points: [-1400, 1400].map(eastM => offsetBy(position, eastM, 0)),
          }}
          onPress={point => conditions.setState({position: point})}
        />
        <small aria-hidden>Click to move the phone</small>
      </div>
      <div className="actions">
        <button onClick={() => jumpTo(TOWN.center)}>To the branch</button>
        <button onClick={() => jumpTo(offsetBy(position, 150, 0))}>
          150 m east
        </button>
        <button onClick={() => jumpTo(offsetBy(position, 0, 1000))}>
          1 km north
        </button>
      </div>
      <Choice
        label="Reception"
        options={RECEPTION}
        value={gps}
        onChange={reception => conditions.setState({gps: reception})}
      />
    </Card>
  );
}
