export { BakeList as default } from '@/components/bake/BakeList';
