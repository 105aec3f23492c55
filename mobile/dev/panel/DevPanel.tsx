import { useState, type ReactElement } from 'react';
import { ScrollView, Text } from 'react-native';

import type { DevSession } from '../devSession';
import { SCENARIOS } from '../scenarios';
import ButtonGroup from './ButtonGroup';
import { CONTROL_GROUPS } from './controls';
import { panelStyles as styles } from './panelStyles';

type Props = { session: DevSession; onOpenScenario: (name: string) => void };

export default function DevPanel({ session, onOpenScenario }: Props): ReactElement {
  const { store, services, scenario } = session;
  const [now, setNow] = useState(services.getNow);

  const runControl = (group: string, label: string): void => {
    CONTROL_GROUPS[group][label](services);
    setNow(services.getNow());
    void services.saveFakes();
    void store.actions.refreshProgress('foreground');
  };

  const stepLabels = scenario?.steps.filter((step) => typeof step === 'string');

  return (
    <ScrollView testID="dev-panel" contentContainerStyle={styles.content}>
      <Text style={styles.text}>Fake clock: {new Date(now).toLocaleString()}</Text>
      {stepLabels?.length ? (
        <Text style={styles.text}>Scenario steps: {stepLabels.join(' › ')}</Text>
      ) : null}
      {Object.entries(CONTROL_GROUPS).map(([group, controls]) => (
        <ButtonGroup
          key={group}
          title={group}
          labels={Object.keys(controls)}
          onPress={(label) => runControl(group, label)}
        />
      ))}
      <ButtonGroup title="Scenarios" labels={Object.keys(SCENARIOS)} onPress={onOpenScenario} />
    </ScrollView>
  );
}
