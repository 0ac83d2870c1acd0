import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, space } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { type Wash, WASHES } from './Pill';
import { Text } from './Text';
import { usePalette } from './usePalette';

export interface CalloutAction {
  label: string;
  /** What comes of it, in small print under the button. */
  detail?: string;
  onPress: () => unknown;
}

export interface CalloutProps {
  icon: IconName;
  title: string;
  body?: string;
  wash?: Wash;
  actions?: CalloutAction[];
}

/** Something worth knowing, with the ways on from it. */
export function Callout({ icon, title, body, wash = 'honey', actions }: CalloutProps): ReactNode {
  const palette = usePalette();
  const { fill, text } = WASHES[wash];
  return (
    <Column style={[styles.callout, { backgroundColor: palette[fill], borderColor: palette.line }]}>
      <Row accessible role="alert" align="flex-start">
        <Icon name={icon} size={20} color={text} />
        <Column gap="none" grow>
          <Text variant="smallStrong" color={text}>
            {title}
          </Text>
          {body !== undefined && <Text variant="small">{body}</Text>}
        </Column>
      </Row>
      {actions?.map(({ detail, ...action }) => (
        <Column key={action.label} gap="sm">
          <Button look="plain" height="target" {...action} />
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: corner.button, borderWidth: 1, padding: space.md + 2 },
});
