import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/scales";
import { ChoiceChip } from "../ui/ChoiceChips";
import { ScrollingRow } from "../ui/ScrollingRow";

const REPLY_NAMES = ["onMyWay", "runningLate", "arrived", "needAccess"] as const;
/** A second tap on the same reply within this time is a slip. */
const REPEAT_INTERVAL_MS = 3000;

/** A technician's common messages, each sent with one tap. */
export function QuickReplies({ onSend }: { onSend(text: string): void }) {
  const { t } = useTranslation("messages");
  const lastReplyRef = useRef({ text: "", sentAtMs: 0 });

  function sendReply(text: string) {
    const lastReply = lastReplyRef.current;
    if (lastReply.text === text && Date.now() - lastReply.sentAtMs < REPEAT_INTERVAL_MS) return;
    lastReplyRef.current = { text, sentAtMs: Date.now() };
    onSend(text);
  }

  return (
    <ScrollingRow style={styles.row}>
      {REPLY_NAMES.map((name) => {
        const text = t(`quickReplies.${name}`);
        return <ChoiceChip key={name} label={text} onPress={() => sendReply(text)} />;
      })}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: spacing.sm } });
