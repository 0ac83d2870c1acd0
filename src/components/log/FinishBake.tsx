import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problemText';
import { notesProblem } from '@/lib/draft/read';
import type { Verdict } from '@/lib/log/types';
import type { RecordWithDraft } from '@/state/crumbLog';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Card';
import { haptics } from '@/ui/haptics';
import { Column, Row } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';
import { Text } from '@/ui/Text';

import { AddPhotos } from './AddPhotos';
import { VerdictFields } from './VerdictFields';
import { NotReady } from '../bake/NotReady';
import { LoafDrawing } from '../frame/LoafDrawing';
import { leaveScreen, Screen } from '../frame/Screen';
import { useLeaveGuard } from '../frame/useLeaveGuard';

function isSame(a: Verdict, b: Verdict): boolean {
  return a.rating === b.rating && a.notes === b.notes && a.tags.join() === b.tags.join();
}

/** Logs a bake that has just finished, or changes the log of an older one. */
export function FinishBake({ bake, log: stored, photos, draft }: RecordWithDraft): ReactNode {
  const { log } = useApp();
  const { finishedAt, isWaiting, ...saved } = stored;
  const [verdict, setVerdict] = useState(draft ?? saved);
  const guard = useLeaveGuard(!isSame(verdict, saved), () => log.discardDraft(bake.id));
  const problem = notesProblem(verdict.notes);

  function change(changed: Verdict): void {
    setVerdict(changed);
    void log.keepDraft(bake.id, changed);
  }

  async function save(): Promise<void> {
    if (!(await log.save(bake, verdict))) return;
    haptics.success();
    guard.release();
    if (isWaiting) router.dismissTo(`/history?recipeId=${bake.recipeId}`);
    else leaveScreen();
  }

  return (
    <Screen
      task
      title={isWaiting ? t('finish.title') : t('finish.editTitle')}
      footer={
        <Row wrap>
          {isWaiting && <NotReady bake={bake} />}
          <Button
            grow
            height="knuckle"
            label={t('common.save')}
            disabled={problem !== undefined}
            onPress={save}
          />
        </Row>
      }
    >
      <Scroll>
        <Block fill="honey">
          <Row gap="md">
            <Column gap="none" grow>
              <Text variant="cardTitle">{bake.recipeSnapshot.name}</Text>
              <Text variant="small">{t('finish.later')}</Text>
            </Column>
            <LoafDrawing width={80} />
          </Row>
        </Block>
        <AddPhotos bake={bake} photos={photos} />
        <VerdictFields
          verdict={verdict}
          onChange={change}
          notesError={problem && problemText(problem)}
        />
      </Scroll>
      {guard.question}
    </Screen>
  );
}
