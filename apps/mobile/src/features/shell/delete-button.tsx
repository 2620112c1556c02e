import type { Result } from '@doglife/domain/result';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownProblem } from '@/i18n/problems';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/notice';
import { Confirm } from '@/ui/sheet';

interface Props {
  label: string;
  title: string;
  message: string;
  /** The confirming button's words, where "Delete" is not it. */
  confirmLabel?: string;
  remove: () => Promise<Result<unknown, ShownProblem> | void>;
  onDeleted?: () => void;
}

/** Asks first, and says so if it fails. */
export function DeleteButton({ label, confirmLabel, remove, onDeleted, ...question }: Props) {
  const { t } = useTranslation();
  const action = useAction();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ErrorBanner text={action.error} />
      <Button
        look="danger"
        icon="remove"
        label={label}
        busy={action.isBusy}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirm
          destructive
          {...question}
          action={confirmLabel ?? t('common.delete')}
          onClose={() => setAsking(false)}
          onConfirm={() => action.run(remove, onDeleted)}
        />
      )}
    </>
  );
}
