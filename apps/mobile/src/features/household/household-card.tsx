import {
  createInvitation,
  handOverHousehold,
  removeMember,
  withdrawInvitations,
} from '@doglife/domain/api/households';
import type { Household } from '@doglife/domain/sync/wire';
import { callAndSync } from '@doglife/journal/sync/call-and-sync';
import { createURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { LinkCode } from '@/ui/link-code';
import { ListRow } from '@/ui/list-row';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Confirm, Sheet } from '@/ui/sheet';
import { useMemberName } from './use-households';

type Step =
  | { userId: string; act: 'choose' | 'remove' | 'leave' | 'handOver' }
  | { code: string; act: 'invite' }
  | { act: 'withdrawn' };

interface Props {
  household: Household;
  dogNames: string;
}

/** A household's members, with what the user may do about them. */
export function HouseholdCard({ household: { id, keeperId, members }, dogNames }: Props) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const nameOf = useMemberName();
  const [step, setStep] = useState<Step | null>(null);
  const isKeeper = keeperId === journal.userId;
  const close = () => setStep(null);
  const invite = () =>
    action.run(
      () => callAndSync(journal, createInvitation, { id }),
      ({ code }) => setStep({ act: 'invite', code }),
    );
  const withdraw = () =>
    action.run(
      () => journal.api.call(withdrawInvitations, { id }),
      () => setStep({ act: 'withdrawn' }),
    );
  return (
    <Section
      title={isKeeper ? t('household.yours') : t('household.of', { name: nameOf(keeperId) })}
      message={dogNames}
    >
      <Column>
        {members.map(({ id: userId }) => (
          <ListRow
            key={userId}
            title={nameOf(userId)}
            detail={[
              t(userId === keeperId ? 'household.keeper' : 'household.member'),
              userId === journal.userId && t('household.you'),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              isKeeper &&
              userId !== keeperId && (
                <IconButton
                  icon="more"
                  label={t('household.manage', { name: nameOf(userId) })}
                  onPress={() => setStep({ act: 'choose', userId })}
                />
              )
            }
          />
        ))}
      </Column>
      <ErrorBanner text={action.error} />
      {step?.act === 'withdrawn' && <Banner icon="check" text={t('household.withdrawn')} />}
      {isKeeper ? (
        <Button icon="invite" label={t('household.invite')} busy={action.isBusy} onPress={invite} />
      ) : (
        <Button
          look="danger"
          label={t('household.leave')}
          busy={action.isBusy}
          onPress={() => setStep({ act: 'leave', userId: journal.userId })}
        />
      )}
      {step?.act === 'invite' && (
        <Sheet title={t('household.invite')} onClose={close}>
          <LinkCode
            link={createURL('household/join', { queryParams: { code: step.code } })}
            label={t('household.inviteQr')}
            message={t('household.inviteMessage')}
          />
          <ErrorBanner text={action.error} />
          <Button
            look="plain"
            label={t('household.withdraw')}
            busy={action.isBusy}
            onPress={withdraw}
          />
        </Sheet>
      )}
      {step?.act === 'choose' && (
        <Sheet title={nameOf(step.userId)} onClose={close}>
          <Button
            look="secondary"
            label={t('household.handOver')}
            onPress={() => setStep({ ...step, act: 'handOver' })}
          />
          <Button
            look="danger"
            label={t('household.remove')}
            onPress={() => setStep({ ...step, act: 'remove' })}
          />
        </Sheet>
      )}
      {step && 'userId' in step && step.act !== 'choose' && (
        <Confirm
          destructive={step.act !== 'handOver'}
          title={t(`household.${step.act}Title`, { name: nameOf(step.userId) })}
          message={t(`household.${step.act}Message`, { name: nameOf(step.userId) })}
          action={t(`household.${step.act}`)}
          onClose={close}
          onConfirm={() =>
            action.run(() =>
              callAndSync(journal, step.act === 'handOver' ? handOverHousehold : removeMember, {
                id,
                userId: step.userId,
              }),
            )
          }
        />
      )}
    </Section>
  );
}
