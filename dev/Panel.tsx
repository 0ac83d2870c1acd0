import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

/** A tab on the screen's edge that opens the stand-ins' controls. It looks unlike the app on purpose. */
export function Panel({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={[styles.anchor, isOpen && styles.open]}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={styles.text}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
      {isOpen && <ScrollView style={styles.sheet}>{children}</ScrollView>}
    </View>
  );
}

export function Group({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.group}>
      <Text style={[styles.text, styles.title]}>{title}</Text>
      {children}
    </View>
  );
}

export interface KeyProps {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}

export function Key({ label, isOn, onPress }: KeyProps): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.key, isOn && styles.keyOn]}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: 120,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  open: { width: 300, maxHeight: '65%' },
  tab: {
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#234',
  },
  sheet: { flex: 1, backgroundColor: '#234' },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 10 },
  title: { width: '100%' },
  text: { color: '#FFF', fontSize: 13 },
  key: { padding: 8, borderRadius: 6, backgroundColor: '#456' },
  keyOn: { backgroundColor: '#A50' },
});
