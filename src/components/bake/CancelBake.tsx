import { type ReactNode, useState } from 'react';

import { useBakeRule } from '@/hooks/useBakeRule';
import { t } from '@/i18n';
import { cancel } from '@/lib/bake/actions';
import { Button } from '@/ui/Button';
import { Confirm } from '@/ui/Dialog';

export function CancelBake({ bakeId }: { bakeId: string }): ReactNode {
  const apply = useBakeRule(bakeId);
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button look="danger" label={t('bake.cancel.open')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={t('bake.cancel.title')}
          body={t('bake.cancel.body')}
          confirmLabel={t('bake.cancel.confirm')}
          dismissLabel={t('bake.cancel.keep')}
          onConfirm={() => apply(cancel)}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
