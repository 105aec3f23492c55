import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import { panelStyles as styles } from './panelStyles';

type Props = { title: string; labels: string[]; onPress: (label: string) => void };

export default function ButtonGroup({ title, labels, onPress }: Props): ReactElement {
  return (
    <>
      <Text style={styles.heading}>{title}</Text>
      <View style={styles.group}>
        {labels.map((label) => (
          <Pressable key={label} role="button" onPress={() => onPress(label)} style={styles.button}>
            <Text style={styles.text}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}
