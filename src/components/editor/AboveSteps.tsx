import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { doughOf } from '@/lib/draft/totals';
import { isEnriched } from '@/lib/formula/hydration';
import { LIMITS } from '@/lib/recipe/limits';
import { space } from '@/theme';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { FieldNote } from '@/ui/Field';
import { Column, Section } from '@/ui/layout';

import { DetailField } from './DetailField';
import { IngredientRow } from './IngredientRow';
import { useEditor, useEditorState } from './useEditor';

/** The head of the editor's list: the name and the ingredients. */
export function AboveSteps(): ReactNode {
  return (
    <Column gap="lg" style={styles.head}>
      <DetailField field="name" label={t('editor.name')} placeholder={t('editor.nameExample')} />
      <Ingredients />
      <DetailField
        amount
        field="starterHydration"
        label={t('recipe.starterHydration')}
        hint={t('editor.starterHint')}
      />
      <Section title={t('recipe.steps')}>
        <FieldNote hint={t('editor.stepsHint')} />
      </Section>
    </Column>
  );
}

function Ingredients(): ReactNode {
  const { messages } = useApp();
  const editor = useEditor();
  const lines = useEditorState(({ draft }) => draft.ingredients);
  const hasMuchOther = useEditorState(({ draft }) => {
    const dough = doughOf(draft, editor.options.units);
    return dough !== null && isEnriched(dough.ingredients, dough.starterHydration);
  });

  function add(): void {
    if (lines.length < LIMITS.ingredients) editor.addIngredient();
    else messages.show(t('editor.tooManyIngredients', { most: LIMITS.ingredients }));
  }

  return (
    <Section title={t('recipe.ingredients')}>
      <Column gap="none">
        {lines.map((line, index) => (
          <IngredientRow key={line.key} line={line} index={index} />
        ))}
        <Button
          look="quiet"
          height="target"
          icon="add"
          label={t('editor.addIngredient')}
          repeatable
          onPress={add}
        />
      </Column>
      {hasMuchOther && (
        <Callout icon="info" title={t('recipe.enriched.title')} body={t('recipe.enriched.body')} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  head: { marginBottom: space.sm },
});
