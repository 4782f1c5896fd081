import { Linking, StyleSheet } from "react-native";
import { showErrorToast } from "../../stores/overlayStore";
import { splitLinks } from "../messages/splitLinks";
import { Text } from "../ui/Text";

/** Selectable body text whose web addresses, e-mail addresses and phone numbers open on a tap. */
export function LinkedText({ text }: { text: string }) {
  return (
    <Text selectable>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color="primary"
            style={styles.link}
            onPress={() => void Linking.openURL(url).catch(showErrorToast)}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
