import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { space } from '@/theme';
import { Button } from '@/ui/Button';
import { Scroll } from '@/ui/Scroll';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/usePalette';

import { Empty } from './Empty';

export interface FailureProps {
  title: string;
  body: string;
  cause?: string;
  onRetry: () => unknown;
}

function Failure({ title, body, cause, onRetry }: FailureProps): ReactNode {
  return (
    <Scroll>
      <Empty title={title} body={body}>
        <Button look="plain" label={t('common.tryAgain')} onPress={onRetry} />
      </Empty>
      <Text selectable variant="caption" color="muted" centered>
        {cause}
      </Text>
    </Scroll>
  );
}

export function ReadFailure(props: Pick<FailureProps, 'cause' | 'onRetry'>): ReactNode {
  return <Failure title={t('failure.read.title')} body={t('failure.read.body')} {...props} />;
}

/** For when no other screen can be shown. It needs neither the navigator nor the stored data. */
export function FailureScreen(props: FailureProps): ReactNode {
  const { page } = usePalette();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: page }]}>
      <Failure {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingTop: 2 * space.xl },
});
