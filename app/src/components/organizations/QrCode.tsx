import { encodeQrCode } from "@commonkeep/domain/organizations/renderQrCode";
import { StyleSheet, View } from "react-native";
import { QR_CODE_COLORS } from "../../theme/colors";
import { radius } from "../../theme/scales";

const MODULE_SIZE = 6;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { moduleCount, darkRuns } = encodeQrCode(text);
  const size = moduleCount * MODULE_SIZE;
  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={label}
      style={[styles.background, { width: size, height: size }]}
    >
      {darkRuns.map(({ rowIndex, columnIndex, length }) => (
        <View
          key={`${rowIndex},${columnIndex}`}
          style={[
            styles.darkRun,
            {
              top: rowIndex * MODULE_SIZE,
              left: columnIndex * MODULE_SIZE,
              width: length * MODULE_SIZE,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.tile, backgroundColor: QR_CODE_COLORS.light },
  darkRun: { position: "absolute", height: MODULE_SIZE, backgroundColor: QR_CODE_COLORS.dark },
});
