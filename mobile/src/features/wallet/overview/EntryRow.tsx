import type { WalletEntry } from '@ekraah/core/api/wallet';
import { IconBadge, ListRow, Stack, Text } from '../../../design-system';
import { formatDay } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import {
  formatEntryAmount,
  formatEntryKind,
  formatEntryTitle,
  getEntryStyle,
} from '../entry-display';

export function EntryRow({ entry }: { entry: WalletEntry }) {
  const navigation = useAppNavigation();
  const { icon, tone } = getEntryStyle(entry);

  return (
    <Stack paddingY="xxs">
      <ListRow
        leading={<IconBadge icon={icon} tone={tone} />}
        title={formatEntryTitle(entry)}
        subtitle={`${formatDay(entry.at)} · ${formatEntryKind(entry)}`}
        trailing={
          <Text variant="button" color={tone}>
            {formatEntryAmount(entry)}
          </Text>
        }
        onPress={() => navigation.navigate('Receipt', { entryId: entry.id })}
      />
    </Stack>
  );
}
