import type { ReactNode } from 'react';

import { PasteRecipe } from '@/components/editor/PasteRecipe';
import { Gated } from '@/components/plus/Gated';

export default function PasteRoute(): ReactNode {
  return (
    <Gated gate="recipe">
      <PasteRecipe />
    </Gated>
  );
}
