import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from './button';
import { ErrorBanner } from './notice';
import { goBack, Screen } from './screen';
import { Confirm } from './sheet';
import { SPACE } from './tokens';

interface Props {
  title: string;
  draft: { isChanged: boolean; discard: () => Promise<void> };
  action: { isBusy: boolean; error: string | undefined };
  /** Words for the way out, in place of the cross. */
  leaveLabel?: string;
  /** Leaving keeps the draft and asks nothing, as when it cannot be sent yet. */
  keepsDraft?: boolean;
  /** Save cannot be used yet. */
  isWaiting?: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** A form with Cancel and Save. What was typed is never dropped without a question. */
export function EditorScreen({
  title,
  draft,
  action,
  leaveLabel,
  keepsDraft,
  isWaiting,
  onSave,
  children,
}: Props) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const leave = () => (draft.isChanged && !keepsDraft ? setAsking(true) : goBack());
  return (
    <Screen
      title={title}
      left={
        leaveLabel ? (
          <Button look="plain" label={leaveLabel} onPress={leave} />
        ) : (
          <IconButton icon="close" label={t('common.cancel')} onPress={leave} />
        )
      }
      right={
        <Button
          label={t('common.save')}
          busy={action.isBusy}
          disabled={isWaiting}
          onPress={onSave}
          style={{ marginRight: SPACE.s }}
        />
      }
      notice={<ErrorBanner text={action.error} />}
    >
      {children}
      {isAsking && (
        <Confirm
          destructive
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          action={t('common.discard')}
          keep={t('common.keepEditing')}
          onClose={() => setAsking(false)}
          onConfirm={() => void draft.discard().finally(goBack)}
        />
      )}
    </Screen>
  );
}
