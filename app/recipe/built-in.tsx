import type { ReactNode } from 'react';

import { Gated } from '@/components/plus/Gated';
import { BuiltInRecipes } from '@/components/recipe/BuiltInRecipes';

export default function BuiltInRoute(): ReactNode {
  return (
    <Gated gate="recipe">
      <BuiltInRecipes />
    </Gated>
  );
}
