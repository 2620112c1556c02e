import { useTranslation } from 'react-i18next';
import { Labelled } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Touchable } from '@/ui/touchable';
import { RATINGS, Star } from './stars';

export function RatingField({
  value,
  error,
  onChange,
}: {
  value: number;
  error?: string;
  onChange: (rating: number) => void;
}) {
  const { t } = useTranslation();
  const label = t('places.yourRating');
  return (
    <Labelled label={label} error={error}>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {RATINGS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            label={t('places.stars', { count })}
            aria-checked={count === value}
            style={{ justifyContent: 'center' }}
            onPress={() => onChange(count)}
          >
            <Star size={38} isLit={count <= value} />
          </Touchable>
        ))}
      </Row>
    </Labelled>
  );
}
