import { MAX_STARS } from '@ekraah/core/ratings';
import { useTranslation } from 'react-i18next';
import { Icon, Row, type IconName } from '../../design-system';

/** A rating drawn to the nearest half star. */
export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  const { t } = useTranslation();
  const label = t('people.stars', { count: Number(value.toFixed(1)) });
  return (
    <Row accessible role="img" aria-label={label} gap="xxs">
      {Array.from({ length: MAX_STARS }, (_value, index) => {
        const name = getStarIcon(value - index);
        return (
          <Icon
            key={index}
            name={name}
            size={size}
            color={name === 'star-outline' ? 'muted' : 'star'}
          />
        );
      })}
    </Row>
  );
}

function getStarIcon(fillFraction: number): IconName {
  if (fillFraction >= 0.75) return 'star';
  return fillFraction >= 0.25 ? 'star-half' : 'star-outline';
}
