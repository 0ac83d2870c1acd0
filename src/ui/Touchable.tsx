import type { ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

export type TouchableProps = Omit<TouchableRippleProps, 'children'> & { children: ReactNode };

/** Paper's press feedback, clipped to the shape, as a button unless told otherwise. */
export function Touchable({ children, ...rest }: TouchableProps): ReactNode {
  return (
    <TouchableRipple role="button" borderless {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
