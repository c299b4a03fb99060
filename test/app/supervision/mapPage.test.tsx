import {screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {DeviceContext} from '@core/device/context';
import {MapPage} from '@features/supervision/components/MapPage';
import {TOWN} from '../../support/records';
import {renderWithUi} from '../shared/renderWithUi';

const Map = ({label}) => <View aria-label={label} />;

const page = (views, points) => (
  <DeviceContext value={{views}}>
    <MapPage
      title="Live Map"
      map={{label: 'The map', markers: [], frame: {key: 'all', points}}}>
      <Text>Ana Trujillo</Text>
    </MapPage>
  </DeviceContext>
);

test('a build with no map shows the list alone', () => {
  renderWithUi(page({}, [TOWN]));
  expect(screen.getByText('Ana Trujillo')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Show everything on the map')).toBeNull();
});

test('the map appears with its first point, and stays when a filter leaves none', () => {
  renderWithUi(page({Map}, []));
  expect(screen.queryByLabelText('The map')).toBeNull();
  screen.rerender(page({Map}, [TOWN]));
  screen.rerender(page({Map}, []));
  expect(screen.getByLabelText('The map')).toBeOnTheScreen();
});
