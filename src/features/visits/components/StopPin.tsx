import {StyleSheet, View} from 'react-native';
import type {AppointmentStatus} from '@vereda/domain/records/appointment';
import {APPOINTMENT_STATUS_LOOKS, AppText, Icon} from '@shared/components';
import {colors, radius, tones} from '@shared/constants/theme';

const PLACE = {tone: 'info', icon: 'home'} as const;

export interface StopPinProps {
  /** Its place in the route. Without one, it shows an icon. */
  number?: number;
  /** Gives it the colour and icon of this status. */
  status?: AppointmentStatus;
}

export function StopPin({number, status}: StopPinProps) {
  const {tone, icon} = (status && APPOINTMENT_STATUS_LOOKS[status]) ?? PLACE;
  return (
    <View style={[styles.pin, {backgroundColor: tones[tone].text}]}>
      {number === undefined ? (
        <Icon name={icon} size={14} color={colors.onPrimary} />
      ) : (
        <AppText variant="label" tone="inverse" allowFontScaling={false}>
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
  },
});
