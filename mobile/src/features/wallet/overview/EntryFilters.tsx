import { GUTTER, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Row } from '../../../design-system';

const ENTRY_FILTERS = ['all', 'payment', 'refund', 'earning', 'payout'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

interface EntryFiltersProps {
  value: EntryFilter;
  hasPayouts: boolean;
  onChange: (filter: EntryFilter) => void;
}

export function EntryFilters({ value, hasPayouts, onChange }: EntryFiltersProps) {
  const { t } = useTranslation('wallet', { keyPrefix: 'filters' });
  const filters = ENTRY_FILTERS.filter((filter) => hasPayouts || filter !== 'payout');

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row role="radiogroup" aria-label={t('label')} paddingX="lg" paddingY="sm">
        {filters.map((filter) => (
          <Chip
            key={filter}
            label={t(filter)}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and their touch targets are not clipped.
  scrollView: { marginHorizontal: -GUTTER, marginVertical: -SPACE.sm },
});
