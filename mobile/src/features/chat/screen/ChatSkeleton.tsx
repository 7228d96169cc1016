import { useTranslation } from 'react-i18next';
import { Row, Skeleton, Stack } from '../../../design-system';

export function ChatSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack
      flex
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      justify="flex-end"
      padding="lg"
    >
      <Skeleton width="68%" height={58} radius="card" />
      <Row justify="flex-end">
        <Skeleton width="48%" height={38} radius="card" />
      </Row>
      <Skeleton width="56%" height={38} radius="card" />
    </Stack>
  );
}
