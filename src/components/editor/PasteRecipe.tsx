import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { type Draft, kindOf, type StepLine } from '@/lib/draft/draft';
import { writeDuration, writeNumber } from '@/lib/input/write';
import { guessStepType } from '@/lib/recipe/guess';
import { LIMITS } from '@/lib/recipe/limits';
import { MOST_PASTED_CHARACTERS, readPastedRecipe } from '@/lib/text/paste';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Field } from '@/ui/Field';
import { Scroll } from '@/ui/Scroll';

import { RecipeEditor } from './RecipeEditor';
import { useEditor, useEditorState } from './useEditor';
import { Screen } from '../frame/Screen';
import { useLeaveGuard } from '../frame/useLeaveGuard';

export function PasteRecipe(): ReactNode {
  const [draft, setDraft] = useState<Draft>();
  return draft ? (
    <RecipeEditor pasted={draft} head={<DoubtCount />} />
  ) : (
    <PasteBox onRead={setDraft} />
  );
}

function PasteBox({ onRead }: { onRead: (draft: Draft) => void }): ReactNode {
  const settings = useSettings();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const guard = useLeaveGuard(text.trim() !== '');

  function read(): void {
    const reading = readPastedRecipe(text, settings);
    if (reading.ok) return onRead(reading.draft);
    const { ingredients, steps } = LIMITS;
    setError(
      t(`editor.paste.${reading.reason}`, {
        characters: writeNumber(MOST_PASTED_CHARACTERS),
        ingredients,
        steps,
      }),
    );
  }

  return (
    <Screen
      task
      title={t('editor.paste.title')}
      footer={<Button label={t('editor.paste.read')} onPress={read} />}
    >
      <Scroll>
        <Field
          multiline
          autoCorrect={false}
          label={t('editor.paste.label')}
          placeholder={t('editor.paste.placeholder')}
          hint={t('editor.paste.hint')}
          error={error}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
          }}
          style={styles.box}
        />
      </Scroll>
      {guard.question}
    </Screen>
  );
}

/** Recipes seldom say how long mixing or shaping takes. */
const SHORT_JOB = writeDuration(5);

function isUntimedJob(line: StepLine): boolean {
  return (
    line.doubt?.reason === 'noTime' &&
    line.duration === '' &&
    guessStepType(line.title) === 'active'
  );
}

function DoubtCount(): ReactNode {
  const editor = useEditor();
  const { ingredients, steps } = useEditorState(({ draft }) => draft);
  const count =
    ingredients.filter((line) => line.doubt || !kindOf(line)).length +
    steps.filter((line) => line.doubt).length;
  const untimed = steps.filter(isUntimedJob);
  const timeThem = {
    label: t('editor.paste.timeJobs', { count: untimed.length, length: SHORT_JOB }),
    onPress: () =>
      untimed.forEach(({ key }) =>
        editor.changeStep(key, { duration: SHORT_JOB, doubt: undefined }),
      ),
  };
  if (count === 0) return <Callout icon="check" wash="mint" title={t('editor.paste.settled')} />;
  return (
    <Callout
      icon="help"
      title={t('editor.paste.doubts', { count })}
      actions={untimed.length > 0 ? [timeThem] : []}
    />
  );
}

const styles = StyleSheet.create({
  box: { height: 180 },
});
