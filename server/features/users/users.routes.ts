import { userEndpoints } from "@/contract/api/users.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import { closeUser, getUser, updateProfile } from "./users.queries";

export function usersFeature({ db }: Platform): Feature {
  return {
    routes: [
      route(userEndpoints.me, ({ user }) => getUser(db, user.id)),
      route(userEndpoints.update, ({ user, input }) =>
        updateProfile(db, user.id, input),
      ),
    ],
    // Deletion itself closes the user. This undoes a profile edit that crossed it.
    account: { erase: closeUser },
  };
}
