import { isTopic, TOPICS } from '@doglife/domain/boards';
import { searchBreeds } from '@doglife/domain/breeds/breeds';
import { foldForSearch } from '@doglife/domain/text';
import { useTranslation } from 'react-i18next';
import { useBreedName, useDogs } from '@/features/dogs/use-dogs';
import { PickerField } from '@/ui/picker-field';

export const ALL_BOARDS = 'all';

export function useBoardName() {
  const { t } = useTranslation();
  const breedName = useBreedName();
  return (id: string) =>
    id === ALL_BOARDS
      ? t('community.allBoards')
      : isTopic(id)
        ? t(`community.board-${id}`)
        : breedName({ breed: id });
}

/** The boards of the owner's breeds come first, then the topics, then the other breeds. */
export function BoardField({
  withAll,
  ...props
}: {
  value: string;
  error?: string;
  withAll?: boolean;
  onChange: (boardId: string) => void;
}) {
  const { t } = useTranslation();
  const nameOf = useBoardName();
  const own = useDogs()?.map(({ breed }) => breed) ?? [];
  const search = (query: string) => {
    const breeds = searchBreeds(query).map(({ id }) => id);
    const topics = TOPICS.filter((id) =>
      foldForSearch(nameOf(id)).includes(foldForSearch(query.trim())),
    );
    return {
      options: [
        ...new Set([
          ...(withAll ? [ALL_BOARDS] : []),
          ...own.filter((id) => breeds.includes(id)),
          ...topics,
          ...breeds,
        ]),
      ],
    };
  };
  return (
    <PickerField
      {...props}
      label={t('community.board')}
      searchLabel={t('community.searchBoards')}
      placeholder={t('community.chooseBoard')}
      search={search}
      labelOf={nameOf}
    />
  );
}
