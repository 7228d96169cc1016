import { RADIUS } from '@ekraah/core/tokens';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';

export function NumberPlate({ plate }: { plate: string }) {
  const { colors } = useTheme();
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
