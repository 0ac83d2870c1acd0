import type { ReactNode } from 'react';

import { AboutPage } from '@/components/settings/About';

export default function PrivacyRoute(): ReactNode {
  return <AboutPage page="privacy" />;
}
