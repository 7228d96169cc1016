import type { Commute } from '@ekraah/core/api/commutes';
import { parseIndiaDateTime, toIndiaDate } from '@ekraah/core/time';
import { Card, Icon, Pill, Row, Text, Timeline } from '../../../design-system';
import { formatTime, formatWeekdays } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { getNow } from '../../../services';

export function CommuteCard({ commute }: { commute: Commute }) {
  const navigation = useAppNavigation();
  const { from, to, time, weekdays } = commute;

  return (
    <Card onPress={() => navigation.navigate('EditCommute', { commute })}>
      <Row>
        <Row flex wrap>
          <Text variant="figure">
            {formatTime(parseIndiaDateTime(toIndiaDate(getNow()), time))}
          </Text>
          <Pill icon="repeat" label={formatWeekdays(weekdays)} />
        </Row>
        <Icon name="chevron-forward" size={17} color="muted" />
      </Row>
      <Timeline
        stops={[
          { kind: 'pickup', title: from.label },
          { kind: 'drop', title: to.label },
        ]}
      />
    </Card>
  );
}
