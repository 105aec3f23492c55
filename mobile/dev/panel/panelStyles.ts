import { StyleSheet } from 'react-native';

/** Plain styles of its own, so that the panel shares nothing with the app's theme. */
export const panelStyles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: '#2B2F33' },
  wideLayout: { flexDirection: 'row', justifyContent: 'center', gap: 24, padding: 24 },
  phone: { width: 390, maxHeight: 844, borderRadius: 28, overflow: 'hidden' },
  sidePanel: { flex: 1, maxWidth: 520 },
  drawer: { height: 260 },
  toggle: { minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  content: { gap: 10, padding: 12 },
  heading: { color: '#FFFFFF', fontSize: 14, fontWeight: '700' },
  text: { color: '#E3E6E8', fontSize: 13 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    borderRadius: 8,
    backgroundColor: '#454B51',
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
});
