import type { Drill } from '@cleatbook/domain/training/drill';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayPanel } from '@/components/page/display-panel';
import { Text } from '@/components/text';
import { diagramSize } from '@/theme/diagram';
import { space } from '@/theme/tokens';
import { DiagramLegend, DrillDiagram } from './drill-diagram';

/** A drill's diagram over its cue. */
export function DrillCard({ drill }: { drill: Drill }): ReactNode {
  return (
    <DisplayPanel style={styles.panel}>
      <View style={styles.diagram}>
        <DrillDiagram diagram={drill.diagram} />
      </View>
      <DiagramLegend diagram={drill.diagram} />
      {!!drill.cue && <Text variant="strong">{drill.cue}</Text>}
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.row, gap: space.card },
  diagram: { height: diagramSize.pageHeight },
});
