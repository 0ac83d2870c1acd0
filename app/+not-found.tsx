import type { ReactNode } from 'react';

import { Gone } from '@/components/frame/Gone';

export default function NotFoundRoute(): ReactNode {
  return <Gone />;
}
