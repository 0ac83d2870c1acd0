import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { useOpenBake } from '@/hooks/useOpenBakes';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problemText';
import type { BakeRecord } from '@/lib/bake/types';
import { notesProblem } from '@/lib/draft/read';
import { Button } from '@/ui/Button';
import { Block, Card } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { haptics } from '@/ui/haptics';
import { Column, Row, Section } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';
import { StarPicker } from '@/ui/Stars';
import { Text } from '@/ui/Text';

import { NotReady } from '../bake/NotReady';
import { LoafDrawing } from '../frame/LoafDrawing';
import { Screen } from '../frame/Screen';
import { useLeaveGuard } from '../frame/useLeaveGuard';

export function FinishBake({ bake, log: stored }: BakeRecord): ReactNode {
  const { log } = useApp();
  const format = useFormat();
  const isWaiting = useOpenBake(bake.id) !== undefined;
  const [rating, setRating] = useState(stored.rating);
  const [notes, setNotes] = useState(stored.notes);
  const guard = useLeaveGuard(rating !== stored.rating || notes !== stored.notes);
  const problem = notesProblem(notes);

  async function save(): Promise<void> {
    if (!(await log.save(bake, { rating, notes: notes.trim() }))) return;
    haptics.success();
    guard.release();
    router.dismissTo(`/history?recipeId=${bake.recipeId}`);
  }

  function returnToBake(): void {
    guard.release();
    router.dismissTo(`/bake/${bake.id}`);
  }

  return (
    <Screen
      task
      title={t('finish.title')}
      footer={
        <Row wrap>
          {isWaiting && <NotReady bake={bake} onReopened={returnToBake} />}
          <Button grow label={t('finish.save')} disabled={problem !== undefined} onPress={save} />
        </Row>
      }
    >
      <Scroll>
        <Block fill="honey">
          <Row gap="md">
            <Column gap="none" grow>
              <Text variant="cardTitle">{bake.recipeSnapshot.name}</Text>
              <Text variant="small">
                {t('bakes.finishedAt', { time: format.dayAndClock(stored.finishedAt) })}
              </Text>
            </Column>
            <LoafDrawing width={88} />
          </Row>
        </Block>
        <Section title={t('finish.rating')}>
          <Card>
            <StarPicker label={t('finish.rating')} rating={rating} onChange={setRating} />
          </Card>
        </Section>
        <Field
          multiline
          label={t('recipe.notes')}
          placeholder={t('finish.notesExample')}
          value={notes}
          onChangeText={setNotes}
          error={problem && problemText(problem)}
        />
      </Scroll>
      {guard.question}
    </Screen>
  );
}
