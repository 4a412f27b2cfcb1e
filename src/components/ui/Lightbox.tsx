import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useColors } from '@/hooks/useTheme';
import { useTillScreen } from '@/hooks/useTillScreen';
import { BarTitle } from './Header';
import { IconButton } from './IconButton';

type Props = { title: string; ground: 'paper' | 'ink'; onTurn: () => void; children: ReactNode };

/** A whole bright screen for one thing to hold up at the till, the same in light and dark mode. */
export function Lightbox({ title, ground, onTurn, children }: Props): ReactNode {
  useTillScreen();
  const color = ground === 'paper' ? 'ink' : 'paper';
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: useColors()[ground] }]}>
      <StatusBar style={ground === 'paper' ? 'dark' : 'light'} />
      <View style={styles.bar}>
        <IconButton icon="close" color={color} size={26} label="Close" onPress={goBack} />
        <BarTitle color={color}>{title}</BarTitle>
        <IconButton icon="reload" color={color} label="Turn" onPress={onTurn} />
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.base, padding: space.base },
});
