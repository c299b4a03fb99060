import {StyleSheet} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useTranslation} from 'react-i18next';
import {AppText, Row} from '@shared/components';
import {colors, radius, shadows, spacing} from '@shared/constants/theme';
import {LINE_LOOKS} from '../services/looks';

export function MapKey({lines}: {lines: {kind: keyof typeof LINE_LOOKS}[]}) {
  const {t} = useTranslation('supervision');
  if (lines.length === 0) {
    return null;
  }
  return (
    <Row aria-hidden style={styles.key}>
      {[...new Set(lines.map(({kind}) => kind))].map(kind => (
        <Row key={kind} gap="xs">
          <Svg width={18} height={4}>
            <Line
              x2={18}
              y1={2}
              y2={2}
              stroke={LINE_LOOKS[kind].color}
              strokeWidth={3}
              strokeDasharray={LINE_LOOKS[kind].dashed ? '4 3' : undefined}
            />
          </Svg>
          <AppText variant="caption" tone="secondary" allowFontScaling={false}>
            {t(`day.${kind}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.group,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
});
