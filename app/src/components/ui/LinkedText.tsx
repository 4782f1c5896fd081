import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { openLink } from "../../services/openLink";
import type { ColorName } from "../../theme/colors";
import { splitLinks } from "./splitLinks";
import { Text } from "./Text";

interface LinkedTextProps extends Pick<ComponentProps<typeof Text>, "color" | "selectable"> {
  text: string;
  linkColor?: ColorName;
}

/** Body text whose web addresses, e-mail addresses and phone numbers open on a tap. */
export function LinkedText({ text, linkColor = "primary", ...textProps }: LinkedTextProps) {
  return (
    <Text {...textProps}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={linkColor}
            style={styles.link}
            onPress={() => void openLink(url)}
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
