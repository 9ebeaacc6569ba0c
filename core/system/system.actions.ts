import {
  systemEndpoints,
  type ServerConfig,
} from "@/contract/api/system.contract";
import { savedQuery, type Read } from "../api/queries";
import { noteServerTime } from "./server-time";

const { queryKey, queryFn } = savedQuery(systemEndpoints.config, {});

export const configQuery: Read<ServerConfig> = {
  queryKey,
  async queryFn() {
    const config = await queryFn();
    noteServerTime(config.serverTime);
    return config;
  },
};
