import { type ColorScheme, FONTS } from '@/constants/theme';
import { type Language, LANGUAGES } from '@/domain/journey';
import { LANGUAGE_NAMES } from '@/i18n';
import { type AppStore, selectLanguage } from '@/stores/appState';
import { buildWidgetLayout } from '@/widgets/layout/buildWidgetLayout';
import { REFERENCE_SIZES } from '@/widgets/layout/widgetLayout';
import { buildWidgetSnapshot } from '@/widgets/snapshot';
import { type JSX, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import WidgetPreview from './widgetGallery/WidgetPreview';
import { createWidgetStates, type WidgetState } from './widgetGallery/widgetStates';

const SCHEMES: ColorScheme[] = ['dark', 'light'];
/** The reference sizes, after Android's smallest. */
const SIZES = [{ width: 110, height: 110 }, ...Object.values(REFERENCE_SIZES)];

function renderOption(label: string, isSelected: boolean, onPress: () => void): JSX.Element {
  return (
    <Pressable
      key={label}
      role="button"
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

/** Draws the real snapshot for the store's own state, and for each state that a widget has. */
export default function WidgetGallery({ store }: { store: AppStore }): JSX.Element {
  const state = useStore(store);
  const [now] = useState(() => store.services.getNow());
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const [scheme, setScheme] = useState<ColorScheme>('dark');
  const language = chosenLanguage ?? selectLanguage(state);
  const settings = { ...state.settings, language, appearance: scheme };
  const widgetStates: WidgetState[] = [
    ...createWidgetStates(now),
    { label: 'This device', changes: {} },
  ];

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        Widget preview
      </Text>
      <Text style={styles.label}>
        The widgets’ own layouts, drawn with ordinary views. This is not a Home Screen.
      </Text>
      <View style={styles.row}>
        {LANGUAGES.map((option) =>
          renderOption(LANGUAGE_NAMES[option], option === language, () =>
            setChosenLanguage(option),
          ),
        )}
        {SCHEMES.map((option) => renderOption(option, option === scheme, () => setScheme(option)))}
      </View>
      <View style={styles.states}>
        {widgetStates.map(({ label, changes, isStale = false }) => {
          const snapshot = buildWidgetSnapshot({ ...state, ...changes, settings }, now);
          return (
            <View key={label} style={[styles.row, styles.state]}>
              <Text style={[styles.label, styles.state]}>{label}</Text>
              {SIZES.map((size, index) => (
                <WidgetPreview
                  key={index}
                  layout={buildWidgetLayout(snapshot, size, isStale)}
                  scheme={scheme}
                />
              ))}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: '#2E3A4D' },
  content: { gap: 14, padding: 18, paddingTop: 56 },
  title: { color: '#FFFFFF', fontFamily: FONTS.title, fontSize: 28 },
  label: { color: '#FFFFFF', fontFamily: FONTS.semibold, fontSize: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: 14 },
  states: { flexDirection: 'row', flexWrap: 'wrap', gap: 32 },
  state: { width: REFERENCE_SIZES.large.width },
  option: { borderRadius: 22, justifyContent: 'center', minHeight: 44, paddingHorizontal: 14 },
  selectedOption: { backgroundColor: '#151917' },
});
