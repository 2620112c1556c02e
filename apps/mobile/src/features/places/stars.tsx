import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';

export const RATINGS = [1, 2, 3, 4, 5];

export function Star({ isLit, size }: { isLit: boolean; size: number }) {
  return <Icon name="star" size={size} colour={isLit ? 'accent' : 'inkSoft'} filled={isLit} />;
}

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible gap="xs" role="img" aria-label={t('places.stars', { count: rating })}>
      {RATINGS.map((count) => (
        <Star key={count} size={17} isLit={count <= rating} />
      ))}
    </Row>
  );
}
