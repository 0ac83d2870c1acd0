import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { CRUMB_TAGS, type CrumbTag, type Verdict } from '@/lib/log/types';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Choice';
import { Field } from '@/ui/Field';
import { Row, Section } from '@/ui/layout';
import { StarPicker } from '@/ui/Stars';

export interface VerdictFieldsProps {
  verdict: Verdict;
  notesError?: string;
  onChange: (verdict: Verdict) => void;
}

export function VerdictFields({ verdict, notesError, onChange }: VerdictFieldsProps): ReactNode {
  function toggle(tapped: CrumbTag): void {
    const tags = CRUMB_TAGS.filter((tag) => verdict.tags.includes(tag) !== (tag === tapped));
    onChange({ ...verdict, tags });
  }

  return (
    <>
      <Section title={t('finish.rating')}>
        <Card flush>
          <StarPicker
            label={t('finish.rating')}
            rating={verdict.rating}
            onChange={(rating) => onChange({ ...verdict, rating })}
          />
        </Card>
      </Section>
      <Section title={t('finish.crumb')}>
        <Row wrap>
          {CRUMB_TAGS.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={t(`finish.tag.${tag}`)}
              checked={verdict.tags.includes(tag)}
              onPress={() => toggle(tag)}
            />
          ))}
        </Row>
      </Section>
      <Field
        multiline
        label={t('recipe.notes')}
        placeholder={t('finish.notesExample')}
        value={verdict.notes}
        onChangeText={(notes) => onChange({ ...verdict, notes })}
        error={notesError}
      />
    </>
  );
}
