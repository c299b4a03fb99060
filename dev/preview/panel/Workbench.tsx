import {useState} from 'react';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {Logo} from '@shared/components/base/Logo';
import {PHONES} from '../layout';
import {Choice, Icon} from './controls';
import {CoreCard} from './CoreCard';
import {GpsCard} from './GpsCard';
import {createHandset} from './handset';
import {InboxCard} from './InboxCard';
import {LoginsCard} from './LoginsCard';
import {PhoneCard} from './PhoneCard';
import {ServerCard} from './ServerCard';
import {Stage, type Model} from './Stage';
import {useBackOffice} from './useBackOffice';
import './cards.css';
import './controls.css';
import './workbench.css';

const SIZES = [
  ['small', 'Small'],
  ['phone', 'Phone'],
  ['tablet', 'Tablet'],
] as const;

const first = createHandset(PHONES[0]);
const second = createHandset(PHONES[1]);
const both = [first, second];

const useLayout = create(
  persist<{model: Model; hasSecond: boolean}>(
    () => ({model: 'phone', hasSecond: false}),
    {name: 'layout', storage: createJSONStorage(() => sessionStorage)},
  ),
);

export function Workbench() {
  const {model, hasSecond} = useLayout();
  const [chosen, setChosen] = useState(first);
  const {office, isUnreachable, change} = useBackOffice(both);

  function toggleSecond() {
    useLayout.setState({hasSecond: !hasSecond});
    setChosen(hasSecond ? first : second);
  }

  return (
    <div className="workbench" data-roomy={!hasSecond && model !== 'tablet'}>
      <Stage
        handsets={hasSecond ? both : [first]}
        chosen={chosen}
        model={model}
        onChoose={setChosen}
      />
      <aside className="panel" aria-label="Preview controls">
        <header>
          <div className="brand">
            <Logo size={40} />
            <div>
              <h1>Vereda preview</h1>
              <small>The real app and server, with an invented lender</small>
            </div>
          </div>
          <div className="actions">
            <Choice
              label="Screen size"
              options={SIZES}
              value={model}
              onChange={size => useLayout.setState({model: size})}
            />
            <button onClick={toggleSecond}>
              <Icon name={hasSecond ? 'minus' : 'plus'} />{' '}
              {hasSecond ? 'Remove phone 2' : 'Add a phone'}
            </button>
          </div>
        </header>
        <div className="column">
          {hasSecond && (
            <Choice
              label="The phone to control"
              options={both.map(({name}) => [name, `Phone ${name}`] as const)}
              value={chosen.name}
              onChange={name => setChosen(name === first.name ? first : second)}
            />
          )}
          <div key={chosen.name} className="column">
            <LoginsCard handset={chosen} />
            <PhoneCard handset={chosen} />
            <GpsCard handset={chosen} />
          </div>
        </div>
        <div className="column">
          {isUnreachable && (
            <p className="alert" role="alert">
              The server has stopped. Start it again with npm run dev.
            </p>
          )}
          {office && (
            <>
              <CoreCard office={office} onChange={change} />
              <ServerCard office={office} onChange={change} />
              <InboxCard mail={office.mail} />
            </>
          )}
          <section className="tour">
            <h2>A loan with no signal, in a minute</h2>
            <ol>
              <li>Sign in as an agent, and switch the network off.</li>
              <li>Finish the draft on Today, and submit it.</li>
              <li>Switch it on again. The decision arrives.</li>
            </ol>
          </section>
        </div>
      </aside>
    </div>
  );
}
