import type { Byline as Written } from '@doglife/domain/api/community';
import { localDateAt } from '@doglife/domain/local-date';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarFrame } from '@/features/dogs/dog-avatar';
import { HiddenBadge } from '@/features/moderation/hidden-badge';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const AVATAR_SIZE = 28;

export function Byline({ item, children }: { item: Written; children?: ReactNode }) {
  const { t } = useTranslation();
  const day = useFormat().day(localDateAt(item.createdAt));
  const [initial] = item.nickname ?? '';
  return (
    <Row>
      <AvatarFrame size={AVATAR_SIZE}>
        {initial && (
          <Text
            aria-hidden
            variant="small"
            colour="accent"
            centred
            allowFontScaling={false}
            style={{ lineHeight: AVATAR_SIZE }}
          >
            {initial.toUpperCase()}
          </Text>
        )}
      </AvatarFrame>
      <Row wrap grow>
        <Text variant="caption" colour="inkSoft">
          <Text variant="small">{item.nickname ?? t('community.formerMember')}</Text>
          {` · ${day}`}
        </Text>
        {item.isHidden && <HiddenBadge />}
      </Row>
      {children}
    </Row>
  );
}
