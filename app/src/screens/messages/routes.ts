import type { AreaRoutes } from "../../navigation/types";
import { ChatScreen } from "./ChatScreen";

export type MessageParams = {
  Chat: { threadId: string };
};

export const messageRoutes: AreaRoutes<MessageParams> = {
  Chat: {
    component: ChatScreen,
    accountRoutes: ["manager", "member", "provider"],
    path: "messages/:threadId",
  },
};
