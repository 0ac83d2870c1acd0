export { RecipeList as default } from '@/components/recipe/RecipeList';
