import {Pressable, StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {AppText, Card} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';
import {usePinText} from '../hooks/useAgentMarker';
import type {Member} from '../hooks/useRoster';
import {AgentPin} from './AgentPin';

export function TeamAtAGlance({members}: {members: Member[]}) {
  const navigation = useNavigation();
  const textOf = usePinText();
  return (
    <Card style={styles.grid}>
      {members.map(member => (
        <Pressable
          key={member.agent.id}
          role="button"
          aria-label={textOf(member).label}
          onPress={() =>
            navigation.navigate('AgentDay', {agentId: member.agent.id})
          }
          style={({pressed}) => [styles.cell, pressed && styles.pressed]}>
          <AgentPin member={member} />
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.05}>
            {member.agent.name.split(' ')[0]}
          </AppText>
        </Pressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs},
  cell: {
    width: '16.66%',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.group,
  },
  pressed: {backgroundColor: colors.pressed},
});
