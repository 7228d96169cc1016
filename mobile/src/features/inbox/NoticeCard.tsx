import type { Notice } from '@ekraah/core/entities';
import { describeNotice } from '@ekraah/core/notices';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Icon,
  IconBadge,
  Row,
  Stack,
  Text,
  TrailingRow,
  useTheme,
} from '../../design-system';
import { formatDayTime, formatRoute, formatTime } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useSettings } from '../../services';
import { NOTICE_STYLES } from './notice-styles';
import { openNotice } from './open-notice';

export function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation('inbox');
  const { tints } = useTheme();
  const navigation = useAppNavigation();
  const { title, body } = useNoticeText(notice);
  const { trip } = notice;
  const isUnread = notice.readAt === null;

  return (
    <Card
      padding="md"
      style={isUnread && { backgroundColor: tints.accent, borderColor: tints.accent }}
      onPress={() => openNotice(navigation, notice)}
    >
      <Row gap="md" align="flex-start">
        <IconBadge {...NOTICE_STYLES[notice.kind]} />
        <Stack flex gap="xxs">
          <TrailingRow
            trailing={
              <Row>
                <Text variant="small" color="muted">
                  {formatTime(notice.at)}
                </Text>
                {isUnread && <Icon name="ellipse" size={10} color="accent" label={t('unread')} />}
              </Row>
            }
          >
            <Text variant="strong">{title}</Text>
          </TrailingRow>
          <Text variant="caption" color="neutral">
            {body}
          </Text>
          {trip && (
            <Row wrap style={{ rowGap: 0 }}>
              <Text variant="small" color="muted">
                {formatRoute({ label: trip.fromLabel }, { label: trip.toLabel })}
              </Text>
              <Text variant="smallStrong" color="muted">
                {formatDayTime(trip.at)}
              </Text>
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

function useNoticeText(notice: Notice): { title: string; body: string } {
  const { t } = useTranslation(['inbox', 'common']);
  const { language } = useSettings();
  if (notice.kind !== 'request_received') return describeNotice(notice, language);

  // The inbox shows a pending request as a RequestCard, so this one must not ask for an answer.
  const name = notice.actorName ?? t('common:people.formerMember');
  return { title: t('pastRequest.title'), body: t('pastRequest.body', { name }) };
}
