import {useState} from 'react';
import {useStore} from 'zustand';
import {Card, Icon, Switch} from './controls';
import type {Handset} from './handset';

export function PhoneCard({handset}: {handset: Handset}) {
  const {conditions} = handset;
  const now = useStore(conditions);
  const [isAskingToErase, setIsAskingToErase] = useState(false);

  function erase() {
    if (isAskingToErase) {
      void handset.erase();
    }
    setIsAskingToErase(!isAskingToErase);
  }

  return (
    <Card icon="signal" title="Signal and permissions">
      <Switch
        label="Network"
        isOn={now.hasSignal}
        onChange={hasSignal => conditions.setState({hasSignal})}
      />
      <Switch
        label="Location permission"
        isOn={now.locationPermission === 'granted'}
        onChange={isOn =>
          conditions.setState({
            locationPermission: isOn ? 'granted' : 'blocked',
          })
        }
      />
      <Switch
        label="Camera permission"
        isOn={now.isCameraAllowed}
        onChange={isCameraAllowed => conditions.setState({isCameraAllowed})}
      />
      <Switch
        label="Storage is full"
        isOn={now.isDiskFull}
        onChange={isDiskFull => conditions.setState({isDiskFull})}
      />
      <div className="actions">
        <button onClick={handset.restart}>
          <Icon name="refresh" /> Restart the app
        </button>
        <button
          className={isAskingToErase ? 'danger' : undefined}
          onClick={erase}
          onBlur={() => setIsAskingToErase(false)}>
          <Icon name="trash-o" />{' '}
          {isAskingToErase ? 'Really erase?' : 'Erase the phone'}
        </button>
      </div>
    </Card>
  );
}
