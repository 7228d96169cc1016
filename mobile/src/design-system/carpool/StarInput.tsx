import { SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../../services';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Touchable } from '../primitives/Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarInputProps {
  label: string;
  /** 0 until the user chooses. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarInput({ label, value, onChange }: StarInputProps) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" justify="center">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('people.stars', { count })}
          aria-checked={count === value}
          onPress={() => {
            getDevice().playHaptic('selection');
            onChange(count);
          }}
          style={{ padding: SPACE.xs }}
        >
          <Icon
            name={count <= value ? 'star' : 'star-outline'}
            size={38}
            color={count <= value ? 'star' : 'muted'}
          />
        </Touchable>
      ))}
    </Row>
  );
}
