import type { Account } from '@doglife/domain/account';
import { ok } from '@doglife/domain/result';
import type { Source } from '@doglife/journal/archive/format';
import { mergeArchives } from '@doglife/journal/archive/merge';
import { isForeign, type MergeProgress } from '@doglife/journal/archive/merging';
import { openExport, sourceOfJournal } from '@doglife/journal/archive/sources';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/features/shell/delete-button';
import { pickDocument } from '@/platform/documents';
import { eraseHere } from '@/session/erase';
import { useJournal } from '@/session/journal-provider';
import { openAccount } from '@/session/open-account';
import { useAction } from '@/session/use-action';
import { useLongAction } from '@/session/use-long-action';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { MergeStatus } from './merge-status';
import { useFormerAccount } from './use-former-account';

export function ImportSection() {
  const { t } = useTranslation();
  const journal = useJournal();
  const opening = useAction();
  const merging = useLongAction<MergeProgress>();
  const former = useFormerAccount();
  const [foreign, setForeign] = useState<Source | null>(null);

  function merge(source: Source, shareAgain: boolean) {
    setForeign(null);
    merging.start((options) => mergeArchives(journal, [source], { ...options, shareAgain }));
  }
  const onOpened = (source?: Source) =>
    source && (isForeign(journal, source) ? setForeign(source) : merge(source, true));
  const openFile = () =>
    opening.run(
      () => pickDocument().then((file) => (file ? openExport(file) : undefined)),
      onOpened,
    );
  const openFormer = (account: Account) =>
    opening.run(
      async () => ok(await sourceOfJournal((await openAccount(account)).journal)),
      onOpened,
    );
  return (
    <Section
      title={t('backup.import')}
      message={t(former ? 'backup.formerMessage' : 'backup.importMessage')}
    >
      <ErrorBanner text={opening.error} />
      <MergeStatus action={merging} />
      {!merging.isBusy && (
        <>
          {former && (
            <Button
              label={t('backup.formerStart')}
              busy={opening.isBusy}
              onPress={() => openFormer(former)}
            />
          )}
          <Button
            look="secondary"
            icon="upload"
            label={t('backup.importStart')}
            busy={opening.isBusy}
            onPress={openFile}
          />
          {former && (
            <DeleteButton
              label={t('backup.formerErase')}
              title={t('backup.formerErase')}
              message={t('backup.formerEraseMessage')}
              remove={() => eraseHere(former)}
            />
          )}
        </>
      )}
      {foreign && (
        <Sheet title={t('backup.shareTitle')} onClose={() => setForeign(null)}>
          <Text colour="inkSoft">{t('backup.shareMessage')}</Text>
          <Button large label={t('backup.shareNot')} onPress={() => merge(foreign, false)} />
          <Button
            look="secondary"
            label={t('backup.shareAgain')}
            onPress={() => merge(foreign, true)}
          />
        </Sheet>
      )}
    </Section>
  );
}
