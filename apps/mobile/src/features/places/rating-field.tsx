import { useTranslation } from 'react-i18next';
import { Labelled } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Touchable } from '@/ui/touchable';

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
        {[1, 2, 3, 4, 5].map((count) => (
          <Touchable
            key={count}
            role="radio"
            label={t('places.stars', { count })}
            aria-checked={count === value}
            style={{ justifyContent: 'center' }}
            onPress={() => onChange(count)}
          >
            <Icon
              name="star"
              size={38}
              colour={count <= value ? 'accent' : 'inkSoft'}
              filled={count <= value}
            />
          </Touchable>
        ))}
      </Row>
    </Labelled>
  );
}
