import { AVATAR_TONES, RADIUS, type Tone } from '@ekraah/core/tokens';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '../../services';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { getFillStyle, memoizeStyle } from '../theme/memoize-style';
import { useTheme } from '../theme/ThemeProvider';

interface AvatarProps {
  person: { name: string; photoUrl?: string | null };
  size?: number;
}

/** The photo covers a tinted initial, which shows while it loads or if there is none. */
export function Avatar({ person, size = 40 }: AvatarProps) {
  const { tints } = useTheme();
  const [initial = ''] = person.name.trim().toUpperCase();
  const tone = getAvatarTone(initial);

  return (
    <View aria-hidden style={[styles.avatar, getSizeStyle(size), getFillStyle(tints[tone])]}>
      {initial ? (
        <Text variant="button" color={tone} allowFontScaling={false} style={getInitialStyle(size)}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color={tone} />
      )}
      {person.photoUrl ? (
        <Image
          accessibilityLabel=""
          source={resolveApiUrl(person.photoUrl)}
          recyclingKey={person.photoUrl}
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      ) : null}
    </View>
  );
}

function getAvatarTone(initial: string): Tone {
  return AVATAR_TONES[(initial.codePointAt(0) ?? 0) % AVATAR_TONES.length] ?? 'accent';
}

const getSizeStyle = memoizeStyle((size: number) => ({ width: size, height: size }));
const getInitialStyle = memoizeStyle((size: number) => ({
  fontSize: size * 0.4,
  lineHeight: size * 0.6,
}));

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  photo: { borderRadius: RADIUS.round },
});
