import type { ReactNode } from 'react';

import { AboutPage } from '@/components/settings/About';

export default function TermsRoute(): ReactNode {
  return <AboutPage page="terms" />;
}
