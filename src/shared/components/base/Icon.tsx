import {
  FontAwesome,
  type FontAwesomeIconName,
} from '@react-native-vector-icons/fontawesome/static';
import {colors} from '@shared/constants/theme';

export type IconName = FontAwesomeIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the text or label beside it carries the meaning. */
export function Icon({
  name,
  size = 18,
  color = colors.textSecondary,
}: IconProps) {
  return <FontAwesome aria-hidden name={name} size={size} color={color} />;
}
