import type { ReactNode } from 'react';

import { RecipeEditor } from '@/components/editor/RecipeEditor';
import { Gated } from '@/components/plus/Gated';

export default function NewRecipeRoute(): ReactNode {
  return (
    <Gated gate="recipe">
      <RecipeEditor />
    </Gated>
  );
}
