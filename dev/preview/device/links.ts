import type {Links} from '@core/device/system';
import {formatPoint} from '@vereda/domain/text/coordinates';
import type {ConditionsStore} from './conditions';
import {throughProxy} from './network';
import {notify} from './systemUi';

const APPS: Record<string, string> = {
  'tel:': 'the dialer',
  'sms:': 'Messages',
  'mailto:': 'Mail',
};

function download(address: string) {
  const link = document.createElement('a');
  link.href = address;
  link.download = '';
  link.click();
}

/** Says what a phone would open, and adds it to `opened` as a URL. */
export function createLinks(
  conditions: ConditionsStore,
  opened: string[],
): Links {
  async function handOff(url: string, app: string, detail: string) {
    opened.push(url);
    notify(`A phone would open ${app}`, detail);
  }

  return {
    async open(url) {
      const ours = throughProxy(url);
      if (!ours) {
        return handOff(url, APPS[new URL(url).protocol] ?? 'the browser', url);
      }
      if (!conditions.getState().hasSignal) {
        return handOff(url, 'the browser', 'With no signal, it gets no file.');
      }
      download(ours);
      return handOff(url, 'the browser', 'The file is in your downloads.');
    },
    navigateTo({lat, lng}) {
      conditions.setState({destination: {lat, lng}});
      return handOff(
        `geo:${lat},${lng}`,
        'its maps app',
        `Directions to ${formatPoint({lat, lng})}`,
      );
    },
    openSettings: () =>
      handOff('app-settings:', 'Settings', 'Here, the panel sets permissions.'),
    share: text => handOff(`share:${text}`, 'the share sheet', text),
  };
}
