import { type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';

import { useApp } from '@/hooks/useApp';
import { useBusy } from '@/hooks/useBusy';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { RestoreOffer, Tally } from '@/state/backups';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Dialog } from '@/ui/Dialog';
import { Section } from '@/ui/layout';
import { LinkRow } from '@/ui/LinkRow';
import { Text } from '@/ui/Text';

export function BackupRows(): ReactNode {
  const { backups } = useApp();
  const [busy, run] = useBusy<'export' | 'restore'>();
  const [offer, setOffer] = useState<RestoreOffer | null>(null);

  async function answer(isAccepted: boolean): Promise<void> {
    setOffer(null);
    if (offer && isAccepted) await run('restore', offer.accept);
    else offer?.decline();
  }

  return (
    <Section title={t('backup.title')}>
      <Card flush>
        <LinkRow
          icon="share"
          label={t('backup.export.label')}
          hint={t('backup.export.hint')}
          isBusy={busy === 'export'}
          disabled={busy !== null}
          onPress={() => run('export', backups.export)}
        />
        <Divider bold />
        <LinkRow
          icon="download"
          label={t('backup.restore.label')}
          hint={t('backup.restore.hint')}
          isBusy={busy === 'restore'}
          disabled={busy !== null}
          onPress={() => run('restore', backups.pick).then(setOffer)}
        />
      </Card>
      {offer && <OfferDialog offer={offer} onAnswer={answer} />}
    </Section>
  );
}

interface OfferDialogProps {
  offer: RestoreOffer;
  onAnswer: (isAccepted: boolean) => unknown;
}

function OfferDialog({ offer: { createdAt, holds, adds }, onAnswer }: OfferDialogProps): ReactNode {
  const format = useFormat();
  const hasNews = adds.recipes + adds.bakes + adds.photos > 0;
  return (
    <Dialog
      title={t('backup.offer.title', { date: format.date(createdAt) })}
      body={t('backup.offer.holds', { things: inWords(holds) })}
      action={hasNews && <Button label={t('backup.offer.accept')} onPress={() => onAnswer(true)} />}
      dismissLabel={hasNews ? t('common.cancel') : t('common.close')}
      onDismiss={() => onAnswer(false)}
    >
      <Text>
        {hasNews ? t('backup.offer.adds', { things: inWords(adds) }) : t('backup.offer.nothingNew')}
      </Text>
    </Dialog>
  );
}

function inWords({ recipes, bakes, photos }: Tally): string {
  return t('backup.offer.things', {
    recipes: t('common.recipes', { count: recipes }),
    bakes: t('common.bakes', { count: bakes }),
    photos: t('common.photos', { count: photos }),
  });
}
