import { MAX_SEATS_OFFERED } from '@ekraah/core/entities';
import { listSeatNos, MAX_TOLERANCE_MIN } from '@ekraah/core/matching';
import { GUTTER, SPACE } from '@ekraah/core/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChoiceGroup, Row, Sheet, Text } from '../../../design-system';
import { formatDayTime, formatDuration, formatSeatCount, formatTime } from '../../../i18n';
import type { CriteriaChangeHandler, SearchCriteria } from '../search-criteria';
import { SuggestedPoints } from './SuggestedPoints';
import { TimeForm } from './TimeForm';

const CITY_TOLERANCES_MIN = [5, 15, 30, 60];
const INTERCITY_TOLERANCES_MIN = [120, 180, 360, MAX_TOLERANCE_MIN];

type Filter = 'time' | 'tolerance' | 'seats' | 'points';

interface FilterChipsProps {
  criteria: SearchCriteria;
  onChange: CriteriaChangeHandler;
}

export function FilterChips({ criteria, onChange }: FilterChipsProps) {
  const { t } = useTranslation('findRide');
  const [openFilter, setOpenFilter] = useState<Filter | null>(null);
  const { from, to, at, toleranceMin, seats } = criteria;

  function applyChanges(changes: Partial<SearchCriteria>): void {
    setOpenFilter(null);
    onChange(changes);
  }

  function getChipProps(filter: Filter, label: string) {
    return {
      label,
      accessibilityLabel: `${t(`${filter}.title`)}: ${label}`,
      onPress: () => setOpenFilter(filter),
    };
  }

  function getSheetProps(filter: Filter) {
    return {
      isOpen: openFilter === filter,
      title: t(`${filter}.title`),
      onClose: () => setOpenFilter(null),
    };
  }

  function renderTolerances(label: string, tolerancesMin: number[]) {
    return (
      <ChoiceGroup
        label={label}
        options={tolerancesMin.map((value) => ({ value, label: formatDuration(value) }))}
        value={toleranceMin}
        onChange={(value) => applyChanges({ toleranceMin: value })}
      />
    );
  }

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
        <Row paddingX="lg" paddingY="sm">
          <Chip {...getChipProps('time', formatDayTime(at))} />
          <Chip {...getChipProps('tolerance', `± ${formatDuration(toleranceMin)}`)} />
          <Chip {...getChipProps('seats', formatSeatCount(seats))} />
          {from && to && (
            <Chip icon="location-outline" {...getChipProps('points', t('points.chip'))} />
          )}
        </Row>
      </ScrollView>

      <Sheet {...getSheetProps('time')}>
        <TimeForm initialTime={at} onSubmit={(time) => applyChanges({ at: time })} />
      </Sheet>
      <Sheet {...getSheetProps('tolerance')}>
        <Text color="muted">{t('tolerance.hint', { time: formatTime(at) })}</Text>
        {renderTolerances(t('tolerance.city'), CITY_TOLERANCES_MIN)}
        {renderTolerances(t('tolerance.intercity'), INTERCITY_TOLERANCES_MIN)}
      </Sheet>
      <Sheet {...getSheetProps('seats')}>
        <ChoiceGroup
          label={t('seats.label')}
          options={listSeatNos(MAX_SEATS_OFFERED).map((value) => ({ value, label: String(value) }))}
          value={seats}
          onChange={(value) => applyChanges({ seats: value })}
        />
      </Sheet>
      <Sheet {...getSheetProps('points')}>
        <Text color="muted">{t('points.hint')}</Text>
        {from && <SuggestedPoints end="from" point={from} onChange={applyChanges} />}
        {to && <SuggestedPoints end="to" point={to} onChange={applyChanges} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll under the gutters, and their touch targets overflow the row.
  scroller: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -SPACE.sm },
});
