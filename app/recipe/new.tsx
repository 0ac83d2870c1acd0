import type { ReactNode } from 'react';

import { RecipeEditor } from '@/components/editor/RecipeEditor';

export default function NewRecipeRoute(): ReactNode {
  return <RecipeEditor />;
}
