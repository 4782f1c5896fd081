import type { RequestPrefill } from "../../hooks/requests/requestDraft";
import type { AreaRoutes } from "../../navigation/types";
import { MyRequestsScreen } from "./MyRequestsScreen";
import { NewRequestScreen } from "./NewRequestScreen";
import { RequestDetailScreen } from "./RequestDetailScreen";

export type RequestParams = {
  NewRequest: { prefill?: RequestPrefill } | undefined;
  RequestDetail: { requestId: string };
  MyRequests: undefined;
};

export const requestRoutes: AreaRoutes<RequestParams> = {
  NewRequest: {
    component: NewRequestScreen,
    accountRoutes: ["manager", "member"],
    path: "new-request",
  },
  RequestDetail: {
    component: RequestDetailScreen,
    accountRoutes: ["manager", "member"],
    path: "requests/:requestId",
  },
  MyRequests: { component: MyRequestsScreen, accountRoutes: ["manager"], path: "my-requests" },
};
