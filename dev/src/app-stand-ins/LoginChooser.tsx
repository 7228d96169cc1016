import {
  AVATAR_TONES,
  MIN_TOUCH_SIZE,
  PALETTES,
  RADIUS,
  SPACE,
  type Tone,
} from '@ekraah/core/tokens';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { buildClaims, TEST_LOGINS, type IdTokenClaims } from '../test-logins/accounts';
import { dialogTextStyles, SystemDialog } from './SystemDialog';

const { colors, tints } = PALETTES.dark;

interface LoginChooserProps {
  /** Receives null if the user chooses no login. */
  onClose: (claims: IdTokenClaims | null) => void;
}

export function LoginChooser({ onClose }: LoginChooserProps) {
  return (
    <SystemDialog
      title="Choose a test login"
      subtitle="These stand in for Google accounts."
      onClose={() => onClose(null)}
    >
      {Object.values(TEST_LOGINS).map(({ claims, description }, index) => (
        <LoginRow
          key={claims.sub}
          symbol={claims.name.charAt(0)}
          tone={AVATAR_TONES[index % AVATAR_TONES.length]}
          name={claims.name}
          description={description}
          onPress={() => onClose(claims)}
        />
      ))}
      <LoginRow
        symbol="+"
        name="Use another account"
        description="A fresh account each time"
        onPress={() => onClose(buildClaims(`user${Date.now()}`, ''))}
      />
    </SystemDialog>
  );
}

interface LoginRowProps {
  symbol: string;
  tone?: Tone;
  name: string;
  description: string;
  onPress: () => void;
}

function LoginRow({ symbol, tone = 'neutral', name, description, onPress }: LoginRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${description}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      <View style={[styles.avatar, { backgroundColor: tints[tone] }]}>
        <Text style={[dialogTextStyles.strong, { color: colors[tone] }]}>{symbol}</Text>
      </View>
      <View style={styles.labels}>
        <Text style={dialogTextStyles.strong}>{name}</Text>
        <Text style={dialogTextStyles.caption}>{description}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  pressedRow: { backgroundColor: colors.raised },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  labels: { flex: 1 },
});
