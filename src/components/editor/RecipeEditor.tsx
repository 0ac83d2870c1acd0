import { router } from 'expo-router';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problemText';
import { applyAmounts } from '@/lib/draft/applyAmounts';
import { blankDraft, type Draft, draftOf } from '@/lib/draft/draft';
import type { DraftFault } from '@/lib/draft/read';
import type { Amounts } from '@/lib/formula/calculator';
import type { Recipe, RecipeContent } from '@/lib/recipe/types';
import { createEditor } from '@/state/editor';
import { Button } from '@/ui/Button';
import { haptics } from '@/ui/haptics';
import { Row } from '@/ui/layout';

import { DeleteRecipe } from './DeleteRecipe';
import { EditorList, type EditorListHandle } from './EditorList';
import { Totals } from './Totals';
import { EditorContext, useEditor, useEditorState } from './useEditor';
import { Screen } from '../frame/Screen';
import { type LeaveGuard, useLeaveGuard } from '../frame/useLeaveGuard';

export interface RecipeEditorProps {
  /** The recipe to save over. Without it, saving makes a new one. */
  original?: Recipe;
  /** What the form opens with. */
  start?: RecipeContent;
  /** Changes that it opens with too, and won't drop without asking. */
  amounts?: Amounts;
  pasted?: Draft;
  head?: ReactNode;
}

export function RecipeEditor({
  original,
  start = original,
  amounts,
  pasted,
  head,
}: RecipeEditorProps): ReactNode {
  const { recipes, messages } = useApp();
  const settings = useSettings();
  const [editor] = useState(() => {
    const draft = start ? draftOf(start, settings) : blankDraft(settings);
    const created = createEditor(draft, settings, messages);
    if (amounts) created.change(applyAmounts(draft, amounts, settings.units));
    if (pasted) created.change(pasted);
    return created;
  });
  const guard = useRef<LeaveGuard>(null);
  const list = useRef<EditorListHandle>(null);

  function pointOut(fault: DraftFault): void {
    const values = { number: fault.index + 1, problem: problemText(fault.problem) };
    haptics.refuse();
    messages.show(t(`editor.fault.${fault.part}`, values));
    list.current?.scrollToFault(fault);
  }

  async function save(): Promise<void> {
    Keyboard.dismiss();
    messages.dismiss();
    const { recipe, faults } = editor.submit();
    if (faults[0]) pointOut(faults[0]);
    const id = recipe && (await recipes.save(recipe, original));
    if (!id) return;
    haptics.success();
    guard.current?.release();
    // A duplicate opens over its original, whose screen `dismissTo` would take over.
    if (original) router.dismissTo(`/recipe/${id}`);
    else router.replace(`/recipe/${id}`);
  }

  function leaveDeleted(): void {
    guard.current?.release();
    router.dismissTo('/');
  }

  return (
    <EditorContext value={editor}>
      <Screen
        task
        title={original ? t('editor.editTitle') : t('recipes.new')}
        footer={
          <Row gap="lg" wrap>
            <Totals />
            <Button grow label={t('common.save')} onPress={save} />
          </Row>
        }
      >
        <EditorList ref={list} head={head}>
          {original && <DeleteRecipe recipe={original} onDeleted={leaveDeleted} />}
        </EditorList>
        <DraftGuard ref={guard} />
      </Screen>
    </EditorContext>
  );
}

/** A part of its own, so that the first keystroke doesn't redraw the whole form. */
function DraftGuard({ ref }: { ref: Ref<LeaveGuard> }): ReactNode {
  const guard = useLeaveGuard(useEditorState(useEditor().hasChanges));
  useImperativeHandle(ref, () => guard);
  return guard.question;
}
