import type { ReactNode } from 'react';

import { t } from '@/i18n';
import type { CrumbTag } from '@/lib/log/types';
import { Row } from '@/ui/layout';
import { Pill } from '@/ui/Pill';

export function CrumbTags({ tags }: { tags: CrumbTag[] }): ReactNode {
  if (tags.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {tags.map((tag) => (
        <Pill key={tag} label={t(`finish.tag.${tag}`)} />
      ))}
    </Row>
  );
}
