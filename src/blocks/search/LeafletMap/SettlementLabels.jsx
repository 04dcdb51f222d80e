import { StyleSheet, View } from "react-native";

import { AppText } from "#components";
import { useSettlementsQuery } from "#hooks";
import { selectVisibleLabels } from "#utils";

import { LeafletMarker } from "./LeafletMarker";

/** The names of the largest settlements in view that `pins` leave room for. */
export function SettlementLabels({ viewport, pins }) {
  const { map, bounds, pixelsPerLngDegree } = viewport;
  const settlements = useSettlementsQuery(bounds).data?.items ?? [];

  return selectVisibleLabels(settlements, pins, pixelsPerLngDegree).map(
    (settlement) => (
      <LeafletMarker
        key={`${settlement.lat} ${settlement.lng}`}
        map={map}
        point={settlement}
        pane="shadowPane"
      >
        <View aria-hidden style={styles.label}>
          <AppText variant="caption" color="textMuted" align="center">
            {settlement.name}
          </AppText>
        </View>
      </LeafletMarker>
    )
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: 100 },
});
