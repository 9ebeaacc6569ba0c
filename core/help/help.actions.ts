import { helpEndpoints, type HelpRequest } from "@/contract/api/help.contract";
import { MAX_PAGE_SIZE, type Page } from "@/contract/page";
import { actionFor } from "../api/call-api";
import { liveQuery, type Read } from "../api/queries";

export const helpRequestsQuery = (id: string): Read<Page<HelpRequest>> =>
  liveQuery(helpEndpoints.list, { id, limit: MAX_PAGE_SIZE });
export const askForHelp = actionFor(helpEndpoints.ask);
export const answerHelpRequest = actionFor(helpEndpoints.answer);
