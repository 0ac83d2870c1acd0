import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { SmallButton } from '@/ui/Button';
import { Row } from '@/ui/layout';

/** Heads a blank recipe, for a baker who would rather not type one. */
export function OtherWaysIn(): ReactNode {
  return (
    <Row wrap>
      <SmallButton
        icon="book"
        label={t('recipes.builtIn.title')}
        onPress={() => router.replace('/recipe/built-in')}
      />
      <SmallButton
        icon="paste"
        label={t('editor.paste.title')}
        onPress={() => router.replace('/recipe/paste')}
      />
    </Row>
  );
}
