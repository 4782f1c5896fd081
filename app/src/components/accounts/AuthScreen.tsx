import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import neighborhoodImage from "../../../assets/neighborhood.svg";
import { spacing } from "../../theme/scales";
import { Screen, useContentBottomPadding } from "../ui/Screen";

/** These forms have no footer: this much keeps the submit button below the last field above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

/** The cream frame of the signed-out screens, with the street illustration along the bottom edge. */
export function AuthScreen({ header, children }: { header?: ReactNode; children: ReactNode }) {
  const bottomPadding = useContentBottomPadding();
  return (
    <Screen background="authBackground" header={header} keyboardClearance={KEYBOARD_CLEARANCE}>
      {children}
      <View aria-hidden style={[styles.street, { marginBottom: -bottomPadding }]}>
        <Image source={neighborhoodImage} style={styles.image} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  street: { flexGrow: 1, justifyContent: "flex-end", marginHorizontal: -spacing.lg },
  image: { width: "100%", aspectRatio: 390 / 170 },
});
