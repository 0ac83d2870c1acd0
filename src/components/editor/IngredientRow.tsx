import { memo, type ReactNode } from 'react';

import { t } from '@/i18n';
import { type IngredientLine, kindOf, withTidyWeight } from '@/lib/draft/draft';
import { readIngredient } from '@/lib/draft/read';
import { INGREDIENT_KINDS, type IngredientKind } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';

import { DoubtNote } from './DoubtNote';
import { LineCells } from './LineCells';
import { type Badge, LineFrame } from './LineFrame';
import { understoodAs } from './understoodAs';
import { useEditor, useFieldErrors } from './useEditor';
import { KIND_ICON } from '../recipe/looks';

export interface IngredientRowProps {
  line: IngredientLine;
  index: number;
}

export const IngredientRow = memo(function IngredientRow(props: IngredientRowProps): ReactNode {
  const { line, index } = props;
  const editor = useEditor();
  // A kind is asked for only once there is a weight for it to count.
  const { errorOf, setTyping } = useFieldErrors(
    { name: line.name, weight: line.weight, kind: line.weight },
    readIngredient(line, editor.options).problems,
  );
  const name = t('editor.ingredient', { number: index + 1 });

  return (
    <LineFrame
      lineKey={line.key}
      name={name}
      doubt={line.doubt && <DoubtNote lineKey={line.key} doubt={line.doubt} amount={line.weight} />}
      badge={badgeOf(kindOf(line))}
      onBadgePress={() => editor.showOptions(line.key)}
      errors={[errorOf('name'), errorOf('weight'), errorOf('kind')]}
      hint={understoodAs(line.weight, withTidyWeight(line, editor.options.units).weight)}
      options={<IngredientOptions line={line} />}
      needsOptions={Boolean(errorOf('kind'))}
    >
      <LineCells
        lineKey={line.key}
        onTyping={setTyping}
        name={{
          label: t('editor.nameOf', { line: name }),
          placeholder:
            line.kind === 'other' ? t('editor.ingredientName') : t(`recipe.kind.${line.kind}`),
          value: line.name,
          invalid: Boolean(errorOf('name')),
          onChangeText: (text) => editor.changeIngredient(line.key, { name: text }),
        }}
        amount={{
          label: t('editor.weightOf', { line: name }),
          placeholder: t(`editor.unit.${editor.options.units}`),
          value: line.weight,
          invalid: Boolean(errorOf('weight')),
          onChangeText: (weight) =>
            editor.changeIngredient(line.key, { weight, exactGrams: undefined, isRetyped: true }),
        }}
      />
    </LineFrame>
  );
});

function badgeOf(kind: IngredientKind | undefined): Badge {
  if (!kind) return { icon: 'help', label: t('editor.unknownKind'), wash: 'well' };
  return { icon: KIND_ICON[kind], label: t(`recipe.kind.${kind}`), wash: 'honey' };
}

function IngredientOptions({ line }: { line: IngredientLine }): ReactNode {
  const editor = useEditor();
  return (
    <>
      <Choice
        label={t('editor.kind')}
        options={INGREDIENT_KINDS}
        labelOf={(kind) => t(`recipe.kind.${kind}`)}
        value={kindOf(line)}
        onChange={(kind) => {
          editor.changeIngredient(line.key, { kind, isChosen: true });
          editor.showOptions(null);
        }}
      />
      <Button
        look="danger"
        height="target"
        icon="remove"
        label={t('editor.removeIngredient')}
        onPress={() => editor.remove(line.key)}
      />
    </>
  );
}
