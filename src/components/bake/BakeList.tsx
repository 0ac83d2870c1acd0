import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { useOpenBakes } from '@/hooks/useOpenBakes';
import { t } from '@/i18n';
import { bySoonestDue, isActive } from '@/lib/bake/progress';
import { readyTime } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { Button, IconButton, SmallButton } from '@/ui/Button';
import { Card, ListCard } from '@/ui/Card';
import { Choice } from '@/ui/Choice';
import { Column, Row } from '@/ui/layout';
import { bodyStyles } from '@/ui/Scroll';
import { Text } from '@/ui/Text';

import { Agenda } from './Agenda';
import { Countdown } from './Countdown';
import { standingOf } from './standing';
import { Empty } from '../frame/Empty';
import { TabScreen } from '../frame/TabScreen';

const VIEWS = ['bakes', 'agenda'] as const;
const COUNTED_STATES = ['running', 'paused', 'scheduled', 'finished'] as const;

export function BakeList(): ReactNode {
  const bakes = useOpenBakes();
  const [view, setView] = useState<(typeof VIEWS)[number]>('bakes');
  const head = bakes.some(isActive) ? (
    <Choice
      label={t('bake.show')}
      options={VIEWS}
      labelOf={(option) => t(`bakes.view.${option}`)}
      value={view}
      onChange={setView}
    />
  ) : null;
  const counts = COUNTED_STATES.flatMap((state) => {
    const number = bakes.filter((bake) => bake.state === state).length;
    return number > 0 ? t(`bakes.count.${state}`, { number }) : [];
  });

  return (
    <TabScreen
      status={counts.join(' · ') || t('bakes.count.running', { number: 0 })}
      title={t('tabs.bakes')}
      action={
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={() => router.push('/history')}
        />
      }
    >
      {head && view === 'agenda' ? (
        <Agenda bakes={bakes} head={head} />
      ) : (
        <FlatList
          ListHeaderComponent={head}
          data={bySoonestDue(bakes)}
          renderItem={({ item }) =>
            isActive(item) ? <UnderWay bake={item} /> : <ReadyToLog bake={item} />
          }
          ListEmptyComponent={NoBakes}
          initialNumToRender={5}
          windowSize={5}
          contentContainerStyle={bodyStyles.content}
        />
      )}
    </TabScreen>
  );
}

function NoBakes(): ReactNode {
  return (
    <Empty title={t('bakes.empty.title')} body={t('bakes.empty.body')}>
      <Button look="plain" label={t('bakes.empty.action')} onPress={() => router.navigate('/')} />
    </Empty>
  );
}

const UnderWay = memo(function UnderWay({ bake }: { bake: Bake }): ReactNode {
  const { color, status, title, next } = standingOf(bake, useFormat());
  return (
    <ListCard strip={color} onPress={() => router.push(`/bake/${bake.id}`)}>
      <Column gap="none">
        <Text variant="overline" color="muted">
          {status}
        </Text>
        <Text variant="cardTitle">{bake.recipeSnapshot.name}</Text>
      </Column>
      <Row wrap spread>
        <Text variant="bodyStrong">{title}</Text>
        <Countdown bake={bake} variant="figureLarge" />
      </Row>
      <Text variant="small" color="muted">
        {next}
      </Text>
    </ListCard>
  );
});

function ReadyToLog({ bake }: { bake: Bake }): ReactNode {
  const { log } = useApp();
  const format = useFormat();
  return (
    <Card>
      <Column gap="none">
        <Text variant="overline" color="crustText">
          {t('bakes.readyToLog')}
        </Text>
        <Text variant="cardTitle">{bake.recipeSnapshot.name}</Text>
        <Text variant="small" color="muted">
          {t('bakes.finishedAt', { time: format.dayAndClock(readyTime(bake)) })}
        </Text>
      </Column>
      <Row wrap>
        <SmallButton label={t('bakes.dismiss')} onPress={() => log.dismiss(bake.id)} />
        <Button
          grow
          height="target"
          label={t('bakes.log')}
          onPress={() => router.push(`/bake/${bake.id}/finish`)}
        />
      </Row>
    </Card>
  );
}
