import {useWindowDimensions} from 'react-native';
import {sizes} from '@shared/constants/theme';

export const useIsTablet = () => useWindowDimensions().width >= sizes.tablet;
