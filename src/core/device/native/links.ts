import {Linking, Platform, Share} from 'react-native';
import type {Links} from '../system';

export const links: Links = {
  open: url => Linking.openURL(url),

  navigateTo({lat, lng}) {
    const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${point}`
        : `geo:${point}?q=${point}`,
    );
  },

  openSettings: () => Linking.openSettings(),

  async share(message) {
    await Share.share({message});
  },
};
