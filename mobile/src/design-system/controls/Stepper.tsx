import { useTranslation } from 'react-i18next';
import { getDevice } from '../../services';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
}: StepperProps) {
  const { t } = useTranslation();

  function changeBy(delta: number): void {
    getDevice().playHaptic('selection');
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <Row gap="xxs">
      <IconButton
        variant="accent"
        size={32}
        icon="remove"
        label={t('actions.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="figure" align="center" aria-live="polite" style={{ minWidth: 24 }}>
        {formatValue(value)}
      </Text>
      <IconButton
        variant="accent"
        size={32}
        icon="add"
        label={t('actions.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}
