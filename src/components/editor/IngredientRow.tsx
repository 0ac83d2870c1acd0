import { memo, type ReactNode } from 'react';

import { t } from '@/i18n';
import { type IngredientLine, kindOf, withTidyWeight } from '@/lib/draft/draft';
import { readIngredient } from '@/lib/draft/read';
import { INGREDIENT_KINDS } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Input } from '@/ui/Field';

import { cellStyles, LineFrame } from './LineFrame';
import { understoodAs } from './understoodAs';
import { useEditor, useEditorState, useFieldErrors } from './useEditor';
import { KIND_ICON } from '../recipe/looks';

export interface IngredientRowProps {
  line: IngredientLine;
  index: number;
}

export const IngredientRow = memo(function IngredientRow(props: IngredientRowProps): ReactNode {
  const { line, index } = props;
  const editor = useEditor();
  const isNew = useEditorState((state) => state.newKey === line.key);
  const { errorOf, setTyping } = useFieldErrors(
    { name: line.name, weight: line.weight },
    readIngredient(line, editor.options).problems,
  );

  const name = t('editor.ingredient', { number: index + 1 });
  const kind = kindOf(line);
  const tidied = withTidyWeight(line, editor.options.unit);

  return (
    <LineFrame
      lineKey={line.key}
      name={name}
      badge={{
        icon: KIND_ICON[kind],
        label: t(`recipe.kind.${kind}`),
        wash: kind === 'other' ? 'well' : 'honey',
        onPress: () => editor.showOptions(line.key),
      }}
      errors={[errorOf('name'), errorOf('weight')]}
      hint={understoodAs(line.weight, tidied.weight)}
      options={<IngredientOptions line={line} />}
    >
      <Input
        compact
        label={t('editor.nameOf', { line: name })}
        placeholder={kind === 'other' ? t('editor.ingredientName') : t(`recipe.kind.${kind}`)}
        value={line.name}
        invalid={Boolean(errorOf('name'))}
        autoFocus={isNew}
        onFocus={editor.settleCursor}
        onChangeText={(text) => editor.changeIngredient(line.key, { name: text })}
        style={cellStyles.name}
      />
      <Input
        compact
        amount
        label={t('editor.weightOf', { line: name })}
        placeholder={t(`editor.unit.${editor.options.unit}`)}
        value={line.weight}
        invalid={Boolean(errorOf('weight'))}
        onFocus={() => setTyping(true)}
        onChangeText={(weight) =>
          editor.changeIngredient(line.key, { weight, exactGrams: undefined })
        }
        onBlur={() => {
          setTyping(false);
          editor.tidy(line.key);
        }}
        style={cellStyles.amount}
      />
    </LineFrame>
  );
});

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
