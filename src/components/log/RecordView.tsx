import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { minutesOf } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { writeDuration, writePercent } from '@/lib/input/write';
import type { BakeRecord } from '@/lib/log/types';
import { MINUTE } from '@/lib/time';
import { BelowTheFold } from '@/ui/BelowTheFold';
import { Button } from '@/ui/Button';
import { ConfirmDelete } from '@/ui/Dialog';
import { Column, Row, Section } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';
import { Stars } from '@/ui/Stars';
import { Table, type TableRow } from '@/ui/Table';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';

import { CompareButtons } from './CompareButtons';
import { CrumbTags } from './CrumbTags';
import { PhotoGrid } from './PhotoGrid';
import { leaveScreen, Screen } from '../frame/Screen';
import { IngredientList } from '../recipe/IngredientList';
import { Notes } from '../recipe/Notes';

export function RecordView({ record }: { record: BakeRecord }): ReactNode {
  const format = useFormat();
  const { bake, log, photos } = record;
  return (
    <Screen
      action={
        <Button
          look="plain"
          height="target"
          icon="edit"
          label={t('finish.editTitle')}
          onPress={() => router.push(`/bake/${bake.id}/finish`)}
        />
      }
      footer={
        <Button
          icon="repeat"
          label={t('record.again')}
          onPress={() => router.push(`/bake/${bake.id}/again`)}
        />
      }
    >
      <Scroll>
        <Column gap="xs">
          <Text variant="overline" color="muted">
            {t('bakes.finishedAt', { time: format.dayAndClock(log.finishedAt) })}
          </Text>
          <Text role="heading" variant="screenTitle">
            {bake.recipeSnapshot.name}
          </Text>
          <Row gap="md" wrap>
            <Stars rating={log.rating} />
            <CrumbTags tags={log.tags} />
          </Row>
        </Column>
        <PhotoGrid bake={bake} photos={photos} />
        <Row wrap>
          <Tile label={t('recipe.hydration')} value={writePercent(bake.hydration)} />
          <Tile
            label={t('record.took')}
            value={writeDuration((log.finishedAt - bake.startTime) / MINUTE)}
          />
          {bake.doughTempC !== null && (
            <Tile label={t('recipe.figures.dough')} value={format.temperature(bake.doughTempC)} />
          )}
        </Row>
        <Notes text={log.notes} />
        <CompareButtons bakeId={bake.id} />
        <IngredientList recipe={bake.recipeSnapshot} />
        <BelowTheFold>
          <Section title={t('recipe.steps')}>
            <Table headings={[t('record.planned'), t('record.actual')]} rows={timingRows(bake)} />
          </Section>
          <DeleteBake record={record} />
        </BelowTheFold>
      </Scroll>
    </Screen>
  );
}

function timingRows({ steps, recipeSnapshot }: Bake): TableRow[] {
  return steps.map((step) => {
    const planned = recipeSnapshot.steps[step.position]?.durationMin ?? step.durationMin;
    const actual = minutesOf(step);
    return {
      name: step.title,
      cells: [planned, actual].map(writeDuration),
      isMarked: planned !== actual,
    };
  });
}

function DeleteBake({ record: { bake, photos } }: { record: BakeRecord }): ReactNode {
  const { log } = useApp();
  const [isAsking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    if (await log.remove(bake.id)) leaveScreen();
  }

  return (
    <>
      <Button
        look="danger"
        icon="remove"
        label={t('record.delete.open')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDelete
          title={t('record.delete.title')}
          body={
            photos.length > 0
              ? t('record.delete.withPhotos', { count: photos.length })
              : t('common.cannotUndo')
          }
          onConfirm={remove}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
