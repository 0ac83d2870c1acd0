import type { ReactNode } from 'react';

import { useRouteAmounts } from '@/components/calculator/useRouteAmounts';
import { OtherWaysIn } from '@/components/editor/OtherWaysIn';
import { RecipeEditor } from '@/components/editor/RecipeEditor';
import { Gated } from '@/components/plus/Gated';

export default function NewRecipeRoute(): ReactNode {
  const amounts = useRouteAmounts();
  return (
    <Gated gate="recipe">
      <RecipeEditor amounts={amounts} head={!amounts && <OtherWaysIn />} />
    </Gated>
  );
}
