import { blockAuthor, type Byline, deleteContribution } from '@doglife/domain/api/community';
import { Reason, reportContent, type Target } from '@doglife/domain/api/moderation';
import type { Result } from '@doglife/domain/result';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownProblem } from '@/i18n/problems';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button, IconButton } from '@/ui/button';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface Props {
  type: Target['type'];
  item: Pick<Byline, 'id'> & Partial<Byline>;
  hello?: string;
  onEdit?: () => void;
  /** After it is deleted, or its author blocked. */
  onGone?: () => void;
}

/** Edit and delete for one's own; report and block for anyone else's. One sheet holds every step. */
export function ItemMenu({ type, item: { id, isMine, nickname }, hello, onEdit, onGone }: Props) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const [step, setStep] = useState<'menu' | 'delete' | 'block' | 'report' | 'reported' | null>(
    null,
  );
  const what = t(`community.type-${type}`);

  const close = () => {
    if (step === 'reported') journal.announce('contributions');
    setStep(null);
  };
  const finishWith = (call: () => Promise<Result<unknown, ShownProblem>>) => () =>
    action.run(call, () => {
      setStep(null);
      onGone?.();
      journal.announce('contributions', 'blocks');
    });
  const edit = () => {
    setStep(null);
    onEdit?.();
  };
  const blockLabel = t('community.blockAuthor', { name: nickname });
  return (
    <>
      <IconButton
        icon="more"
        colour="inkSoft"
        label={t('community.more', { what })}
        onPress={() => setStep('menu')}
      />
      {step && (
        <Sheet title={step === 'report' ? t('community.reportWhy') : what} onClose={close}>
          <ErrorBanner text={action.error} />
          {step === 'menu' && isMine && (
            <Button look="secondary" icon="edit" label={t('common.edit')} onPress={edit} />
          )}
          {step === 'menu' && isMine && type !== 'place' && (
            <Button
              look="danger"
              icon="remove"
              label={t('common.delete')}
              onPress={() => setStep('delete')}
            />
          )}
          {step === 'menu' && !isMine && (
            <Button
              look="secondary"
              icon="report"
              label={t('community.report')}
              onPress={() => setStep('report')}
            />
          )}
          {step === 'menu' && !isMine && !!nickname && (
            <Button
              look="secondary"
              icon="block"
              label={blockLabel}
              onPress={() => setStep('block')}
            />
          )}
          {(step === 'delete' || step === 'block') && (
            <>
              <Text colour="inkSoft">
                {t(step === 'delete' ? 'community.deleteMessage' : 'neighbours.blockMessage')}
              </Text>
              <Button
                large
                look="danger"
                label={step === 'delete' ? t('common.delete') : blockLabel}
                onPress={finishWith(() =>
                  journal.api.call(step === 'delete' ? deleteContribution : blockAuthor, { id }),
                )}
              />
            </>
          )}
          {step === 'report' &&
            Reason.options.map((reason) => (
              <Button
                key={reason}
                look="secondary"
                label={t(`community.reason-${reason}`)}
                onPress={() =>
                  action.run(
                    () => journal.api.call(reportContent, { type, id, reason, hello }),
                    () => setStep('reported'),
                  )
                }
              />
            ))}
          {step === 'reported' && <Banner icon="check" text={t('community.reported')} />}
        </Sheet>
      )}
    </>
  );
}
