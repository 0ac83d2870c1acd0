import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Group, Key } from '../Panel';
import { dials } from './dials';

export function CameraControls(): ReactNode {
  const { isCameraDenied } = useStore(dials);
  return (
    <Group title="Camera">
      <Key
        label="Camera denied"
        isOn={isCameraDenied}
        onPress={() => dials.setState({ isCameraDenied: !isCameraDenied })}
      />
    </Group>
  );
}
