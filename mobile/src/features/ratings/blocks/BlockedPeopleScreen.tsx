import type { PublicProfile } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  Note,
  PagedList,
  Screen,
  SkeletonList,
} from '../../../design-system';
import { formatDate } from '../../../i18n';
import { useBlocks } from '../queries';
import { useBlockAction } from './use-block-action';

export function BlockedPeopleScreen() {
  const { t } = useTranslation('ratings', { keyPrefix: 'blocked' });
  const blocksQuery = useBlocks();

  return (
    <Screen title={t('title')} isScrollable={false}>
      <PagedList
        layout="rows"
        query={blocksQuery}
        getKey={({ person }) => person.id}
        renderItem={(block) => <BlockedRow {...block} />}
        skeleton={<SkeletonList shape="row" />}
        empty={
          <EmptyState
            icon="hand-left-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
        footer={Boolean(blocksQuery.data?.length) && <Note message={t('note')} />}
      />
    </Screen>
  );
}

function BlockedRow({ person, createdAt }: { person: PublicProfile; createdAt: string }) {
  const { t } = useTranslation('ratings', { keyPrefix: 'blocked' });
  const unblockAction = useBlockAction(person, true);
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.name}
      subtitle={t('since', { date: formatDate(createdAt) })}
      action={<Button variant="secondary" size="small" {...unblockAction} />}
    />
  );
}
