import { deleteWeight, listWeights, type Weight } from '@doglife/journal/care/weights';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthorOf, useIsMine } from '@/features/household/use-households';
import { useFormat } from '@/i18n/format';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorBanner } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { useWeightFormat } from './use-weight-format';
import { WeightChart } from './weight-chart';
import { WeightForm } from './weight-form';

const LISTED = 5;

export function Weights({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const format = useFormat();
  const isMine = useIsMine();
  const authorOf = useAuthorOf();
  const { weight } = useWeightFormat();
  const { data: weights = [] } = useJournalQuery(['weights', dog.id], ['weight'], (db) =>
    listWeights(db, dog.id),
  );
  const [isAdding, setAdding] = useState(false);
  const [listed, setListed] = useState(LISTED);
  const [doomed, setDoomed] = useState<Weight | null>(null);
  return (
    <Section
      title={t('care.weight')}
      message={weights.length === 0 ? t('care.noWeights') : undefined}
    >
      {weights.length > 1 && <WeightChart weights={weights} />}
      {isAdding ? (
        <WeightForm dogId={dog.id} onClose={() => setAdding(false)} />
      ) : (
        <Button
          look="secondary"
          icon="weight"
          label={t('care.addWeight')}
          onPress={() => setAdding(true)}
        />
      )}
      <ErrorBanner text={action.error} />
      <Column>
        {weights.slice(0, listed).map((each) => (
          <ListRow
            key={each.id}
            title={weight(each.weightKg)}
            detail={[format.day(each.date), authorOf(each)].filter(Boolean).join(' · ')}
            trailing={
              isMine(each) && (
                <IconButton
                  icon="remove"
                  colour="inkSoft"
                  label={t('care.deleteWeight', { weight: weight(each.weightKg) })}
                  onPress={() => setDoomed(each)}
                />
              )
            }
          />
        ))}
      </Column>
      {weights.length > listed && (
        <Button look="plain" label={t('care.more')} onPress={() => setListed(listed * 4)} />
      )}
      {doomed && (
        <Confirm
          destructive
          title={t('care.deleteWeight', { weight: weight(doomed.weightKg) })}
          message={format.date(doomed.date)}
          action={t('common.delete')}
          onClose={() => setDoomed(null)}
          onConfirm={() => action.run(() => deleteWeight(journal, doomed))}
        />
      )}
    </Section>
  );
}
