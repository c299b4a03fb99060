import {StyleSheet, View} from 'react-native';
import {AppText} from '@shared/components';
import {colors, radius, shadows, sizes, tones} from '@shared/constants/theme';
import {initialsOf} from '@shared/format/initials';
import type {Member} from '../hooks/useRoster';

// Solid, tinted and dashed, so that they differ in more than colour.
const LOOKS = {
  live: {
    ink: 'inverse',
    disc: {backgroundColor: tones.success.text, borderColor: colors.card},
  },
  stale: {
    ink: 'warning',
    disc: {
      backgroundColor: tones.warning.tint,
      borderColor: tones.warning.mark,
    },
  },
  offline: {
    ink: 'neutral',
    disc: {
      backgroundColor: tones.neutral.tint,
      borderColor: tones.neutral.mark,
      borderStyle: 'dashed',
    },
  },
} as const;

export function AgentPin({member}: {member: Member}) {
  const {ink, disc} = LOOKS[member.position?.freshness ?? 'offline'];
  return (
    <View style={styles.target}>
      <View style={[styles.disc, disc]}>
        <AppText variant="label" tone={ink} allowFontScaling={false}>
          {initialsOf(member.agent.name)}
        </AppText>
      </View>
      {member.insights.length > 0 && (
        <View style={styles.badge}>
          <AppText variant="caption" tone="inverse" allowFontScaling={false}>
            !
          </AppText>
        </View>
      )}
    </View>
  );
}

const centred = {alignItems: 'center', justifyContent: 'center'} as const;

const styles = StyleSheet.create({
  target: {...centred, width: sizes.control, height: sizes.control},
  disc: {
    ...centred,
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.pill,
    borderWidth: 2.5,
    boxShadow: shadows.card,
  },
  badge: {
    ...centred,
    position: 'absolute',
    top: 0,
    right: 0,
    width: 19,
    height: 19,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: tones.error.text,
  },
});
