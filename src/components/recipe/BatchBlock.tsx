import { type ReactNode, useState } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problemText';
import type { Problem } from '@/lib/draft/read';
import {
  asWritten,
  type Batch,
  BATCH_MEASURES,
  type BatchMeasure,
  isMakeable,
  isScaled,
  measureOf,
  weighable,
  withLoaves,
  withMeasure,
} from '@/lib/formula/batch';
import { readWeight } from '@/lib/input/weight';
import { LIMITS } from '@/lib/recipe/limits';
import type { RecipeContent } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Card';
import { Field, FieldNote } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Stepper } from '@/ui/Stepper';

export interface BatchBlockProps {
  recipe: RecipeContent;
  batch: Batch;
  onChange: (batch: Batch) => void;
}

/** Scales by loaves, by the weight of a loaf or by total flour. Each follows the other two. */
export function BatchBlock({ recipe, batch, onChange }: BatchBlockProps): ReactNode {
  const format = useFormat();
  const { units } = useSettings();
  const [typed, setTyped] = useState<Partial<Record<BatchMeasure, string>>>({});
  // Deleting "971" passes through "97" and "9", and shouldn't leave a 9 g loaf behind.
  const [beforeTyping, setBeforeTyping] = useState(batch);
  const [problem, setProblem] = useState<Problem>();

  function propose(changed: Batch, stillTyped = {}): void {
    setTyped(stillTyped);
    const isFine = isMakeable(recipe, changed);
    setProblem(isFine ? undefined : 'batch');
    if (isFine) onChange(changed);
  }

  function type(measure: BatchMeasure, text: string): void {
    const weight = readWeight(text, units);
    propose(weight.ok ? withMeasure(recipe, batch, measure, weight.grams) : beforeTyping, {
      [measure]: text,
    });
    if (!weight.ok) setProblem(`weight.${weight.reason}`);
  }

  return (
    <Block fill="honey">
      <Stepper
        label={t('recipe.loaves')}
        value={batch.loaves}
        bounds={LIMITS.loaves}
        onChange={(loaves) => propose(withLoaves(batch, loaves))}
      />
      <Row wrap>
        {BATCH_MEASURES.map((measure) => (
          <Field
            key={measure}
            grow
            amount
            label={t(`recipe.batch.${measure}`)}
            value={typed[measure] ?? format.weight(weighable(measureOf(recipe, batch, measure)))}
            onChangeText={(text) => type(measure, text)}
            onFocus={() => setBeforeTyping(batch)}
            onBlur={() => !problem && setTyped({})}
          />
        ))}
      </Row>
      <FieldNote error={problem && problemText(problem)} />
      {(isScaled(batch) || batch.loaves !== recipe.loaves) && (
        <Button
          look="plain"
          height="target"
          label={t('recipe.batch.reset')}
          onPress={() => propose(asWritten(recipe))}
        />
      )}
    </Block>
  );
}
