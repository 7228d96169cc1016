import { RADIUS } from '@ekraah/core/tokens';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';

/** Shows nothing for the empty plate of a purged account's car. */
export function NumberPlate({ plate }: { plate: string }) {
  const { colors } = useTheme();
  if (plate === '') return null;

  return (
    <Row
      paddingX="sm"
      paddingY="xs"
      style={{
        borderWidth: 1,
        borderRadius: RADIUS.plate,
        borderColor: colors.inverse,
        backgroundColor: colors.plate,
      }}
    >
      <Text variant="smallStrong" color="onPlate" maxFontSizeMultiplier={1.4}>
        {plate}
      </Text>
    </Row>
  );
}
