import type { Byline as Written } from '@doglife/domain/api/community';
import { localDateAt } from '@doglife/domain/local-date';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenBadge } from '@/features/moderation/hidden-badge';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function Byline({ item, children }: { item: Written; children?: ReactNode }) {
  const { t } = useTranslation();
  const day = useFormat().day(localDateAt(item.createdAt));
  return (
    <Row>
      <Row wrap grow>
        <Text
          variant="caption"
          colour="inkSoft"
        >{`${item.nickname ?? t('community.formerMember')} · ${day}`}</Text>
        {item.isHidden && <HiddenBadge />}
      </Row>
      {children}
    </Row>
  );
}
