import { useTranslation } from 'react-i18next';

/** One placeholder block for each of `heights`, in pixels. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  return (
    <div className="skeleton" role="progressbar" aria-label={t('loading')}>
      {heights.map((height, index) => (
        <div key={index} style={{ height }} />
      ))}
    </div>
  );
}
