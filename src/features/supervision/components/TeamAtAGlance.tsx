import {Pressable, ScrollView, StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {AppText, Card} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';
import {usePinText} from '../hooks/useAgentMarker';
import type {Member} from '../hooks/useRoster';
import {AgentPin} from './AgentPin';

/** One line however large the team, led by whoever needs attention. */
export function TeamAtAGlance({members}: {members: Member[]}) {
  const navigation = useNavigation();
  const textOf = usePinText();
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}>
        {[...members]
          .sort((a, b) => b.urgency - a.urgency)
          .map(member => (
            <Pressable
              key={member.agent.id}
              role="button"
              aria-label={textOf(member).label}
              onPress={() =>
                navigation.navigate('AgentDay', {agentId: member.agent.id})
              }
              style={({pressed}) => [styles.cell, pressed && styles.pressed]}>
              <AgentPin member={member} />
              <AppText variant="caption" tone="secondary">
                {member.agent.name.split(' ')[0]}
              </AppText>
            </Pressable>
          ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  strip: {padding: spacing.xs},
  // On a small phone, part of the sixth shows that there are more.
  cell: {alignItems: 'center', padding: 5, borderRadius: radius.group},
  pressed: {backgroundColor: colors.pressed},
});
