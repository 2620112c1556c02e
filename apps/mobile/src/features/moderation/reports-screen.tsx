import { type Case, decideCase, type Decision, listCases } from '@doglife/domain/api/moderation';
import { useTranslation } from 'react-i18next';
import { SHARED_TOPICS } from '@/features/community/use-contribution';
import { PhotoCollage } from '@/features/photos/photo-collage';
import { RemotePhoto } from '@/features/photos/remote-photo';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { useJournal } from '@/session/journal-provider';
import { useRemote } from '@/session/remote';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, Row } from '@/ui/layout';
import { Badge, ErrorBanner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { HiddenBadge } from './hidden-badge';

export function ReportsScreen() {
  const { t } = useTranslation();
  const remote = useRemote(['cases'], ({ api }) => api.call(listCases, {}), {
    topics: SHARED_TOPICS,
  });
  return (
    <Screen hasList title={t('community.reports')} notice={<StaleNotice remote={remote} />}>
      <RemoteList
        remote={remote}
        items={remote.pages && (remote.data?.cases ?? [])}
        empty={
          <EmptyState
            drawing="dog"
            title={t('entries.allSentTitle')}
            message={t('community.noReports')}
          />
        }
        renderItem={({ item }) => <CaseCard key={item.id} item={item} />}
      />
    </Screen>
  );
}

function CaseCard({
  item: { type, id, text, photos, reasons, isHidden, isSuspended },
}: {
  item: Case;
}) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const button = (
    decision: Decision,
    label: string,
    look: 'secondary' | 'danger' = 'secondary',
  ) => (
    <Button
      look={look}
      label={label}
      style={{ flexGrow: 1 }}
      onPress={() =>
        action.run(
          () => journal.api.call(decideCase, { type, id, decision }),
          () => journal.announce('contributions'),
        )
      }
    />
  );
  return (
    <Card role="article" style={{ marginBottom: SPACE.l }}>
      <PhotoCollage photos={photos} Picture={RemotePhoto} />
      <Column gap="m" style={{ padding: SPACE.l }}>
        <Row wrap>
          <Text variant="heading">{t(`community.type-${type}`)}</Text>
          {isHidden && <HiddenBadge />}
        </Row>
        <Text selectable>{text}</Text>
        <Row wrap>
          {[...new Set(reasons)].map((reason) => (
            <Badge
              key={reason}
              icon="report"
              text={`${t(`community.reason-${reason}`)} × ${reasons.filter((each) => each === reason).length}`}
            />
          ))}
        </Row>
        <ErrorBanner text={action.error} />
        <Row wrap>
          {reasons.length > 0 && button('hide', t('community.hide'), 'danger')}
          {button('restore', t(isHidden ? 'community.restore' : 'community.dismiss'))}
          {isSuspended !== null &&
            (isSuspended
              ? button('unsuspend', t('community.unsuspend'))
              : button('suspend', t('community.suspend'), 'danger'))}
        </Row>
      </Column>
    </Card>
  );
}
