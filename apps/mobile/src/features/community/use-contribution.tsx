import { acceptRules } from '@doglife/domain/api/community';
import type { Result } from '@doglife/domain/result';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownProblem } from '@/i18n/problems';
import { useJournal } from '@/session/journal-provider';
import { useSyncStatus } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Banner } from '@/ui/notice';
import { Confirm } from '@/ui/sheet';

/** The topics after which anything on the boards or among the places is fetched again. */
export const SHARED_TOPICS = ['contributions', 'blocks'];

/** Sends what a draft holds. The draft goes only once it is sent, and the first send asks for the rules. */
export function useContribution(
  draft: { discard: () => Promise<void> },
  send: () => Promise<Result<string, ShownProblem>>,
  onSent: (id: string) => void,
) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const isOffline = !!useSyncStatus()?.problem;
  const [isAsking, setAsking] = useState(false);

  async function sendNow() {
    const sent = await send();
    if (sent.ok) {
      await draft.discard();
      journal.announce('contributions');
    } else if (sent.problem.code === 'rules-not-accepted') setAsking(true);
    return sent;
  }

  async function agreeAndSend() {
    const agreed = await journal.api.call(acceptRules, {});
    return agreed.ok ? sendNow() : agreed;
  }

  return {
    action,
    isOffline,
    submit: () => action.run(sendNow, onSent),
    /** To be rendered in the form. */
    notices: (
      <>
        {isOffline && <Banner icon="offline" text={t('community.offline')} />}
        {isAsking && (
          <Confirm
            title={t('community.rulesTitle')}
            message={t('community.rules').replaceAll('\n', '\n\n')}
            action={t('community.agree')}
            onClose={() => setAsking(false)}
            onConfirm={() => action.run(agreeAndSend, onSent)}
          />
        )}
      </>
    ),
  };
}
