import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { doughOf } from '@/lib/draft/totals';
import { isEnriched } from '@/lib/formula/hydration';
import { space } from '@/theme';
import { SmallButton } from '@/ui/Button';
import { FieldNote } from '@/ui/Field';
import { Column, Row, Section } from '@/ui/layout';

import { CalculatorButton } from './CalculatorButton';
import { DetailField } from './DetailField';
import { IngredientRow } from './IngredientRow';
import { useEditor, useEditorState } from './useEditor';
import { EnrichedNote } from '../recipe/FormulaFigures';

/** The head of the editor's list: whatever the screen adds, the name and the ingredients. */
export function AboveSteps({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="lg" style={styles.head}>
      {children}
      <DetailField field="name" label={t('editor.name')} placeholder={t('editor.nameExample')} />
      <Ingredients />
      <Row gap="md" wrap align="flex-start">
        <DetailField
          grow
          amount
          field="starterHydration"
          label={t('recipe.starterHydration')}
          hint={t('editor.starterHint')}
        />
        <DetailField
          grow
          amount
          field="loaves"
          label={t('recipe.loaves')}
          hint={t('editor.loavesHint')}
        />
      </Row>
      <Section title={t('recipe.steps')}>
        <FieldNote hint={t('editor.stepsHint')} />
      </Section>
    </Column>
  );
}

function Ingredients(): ReactNode {
  const editor = useEditor();
  const lines = useEditorState(({ draft }) => draft.ingredients);
  const hasMuchOther = useEditorState(({ draft }) => {
    const dough = doughOf(draft, editor.options.units);
    return dough !== null && isEnriched(dough.ingredients, dough.starterHydration);
  });

  return (
    <Section title={t('recipe.ingredients')}>
      <Column gap="none">
        {lines.map((line, index) => (
          <IngredientRow key={line.key} line={line} index={index} />
        ))}
        <Row wrap>
          <SmallButton
            repeatable
            icon="add"
            label={t('editor.addIngredient')}
            onPress={editor.addIngredient}
          />
          <CalculatorButton />
        </Row>
      </Column>
      {hasMuchOther && <EnrichedNote />}
    </Section>
  );
}

const styles = StyleSheet.create({
  head: { marginBottom: space.sm },
});
