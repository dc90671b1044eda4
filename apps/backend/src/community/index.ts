import {
  COMMUNITY_RATES,
  type CheckedInput,
  type communityRoutes,
  type RouteAnswer,
} from "@bandstand/protocol";
import type { Caller } from "../access/sessions";
import type { App, Feature } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { listAuditLog } from "./audit/list";
import { recordDeletion } from "./audit/record";
import * as categories from "./channels/categories";
import * as channels from "./channels/channels";
import { setOverrides } from "./channels/overrides";
import * as bans from "./moderation/bans";
import { listReports } from "./moderation/queue";
import * as reports from "./moderation/reports";
import * as safety from "./moderation/safety";
import { sweepMessages } from "./moderation/sweep";
import { resumeTimeout, timeOutMember } from "./moderation/timeouts";
import * as holders from "./roles/holders";
import * as roles from "./roles/roles";
import { deleteServer, transferServer, updateServer } from "./server";

type Name = keyof typeof communityRoutes;
type Action<N extends Name, In extends Scope> = (
  scope: In,
  userId: string,
  input: CheckedInput<N>,
) => Promise<RouteAnswer<N>>;

function register(app: App): void {
  function read<N extends Name>(name: N, query: Action<N, Scope>) {
    app.route(name, (call) => {
      const { userId, input } = call as typeof call & Caller;
      return query(app, userId, input);
    });
  }
  function write<N extends Name>(
    name: N,
    action: Action<N, Tx>,
    rate: keyof typeof COMMUNITY_RATES = "changes",
  ) {
    read(name, async (_app, userId, input) => {
      await app.limit(`community.${rate}:${userId}`, COMMUNITY_RATES[rate]);
      return app.write((tx) => action(tx, userId, input));
    });
  }

  write("updateServer", updateServer);
  write("transferServer", transferServer);
  write("deleteServer", deleteServer);

  write("createChannel", channels.createChannel);
  write("updateChannel", channels.updateChannel);
  write("moveChannel", channels.moveChannel);
  write("deleteChannel", channels.deleteChannel);
  write("setOverrides", setOverrides);
  write("createCategory", categories.createCategory);
  write("renameCategory", categories.renameCategory);
  write("moveCategory", categories.moveCategory);
  write("deleteCategory", categories.deleteCategory);

  write("createRole", roles.createRole);
  write("updateRole", roles.updateRole);
  write("moveRole", roles.moveRole);
  write("deleteRole", roles.deleteRole);
  write("setMemberRole", holders.setMemberRole);
  write("setNickname", holders.setNickname, "nicknames");
  read("countRoleMembers", holders.countRoleMembers);

  write("timeOutMember", timeOutMember);
  write("kickMember", bans.kickMember);
  write("banMember", bans.banMember);
  write("unbanMember", bans.unbanMember);
  read("listBans", bans.listBans);
  write("setJoinsPaused", safety.setJoinsPaused);
  write("setBlockedWords", safety.setBlockedWords);
  read("listBlockedWords", safety.listBlockedWords);
  write("reportMessage", reports.reportMessage, "reports");
  write("dismissReports", reports.dismissReports);
  read("listReports", listReports);
  read("listAuditLog", listAuditLog);

  app.hooks.add("memberAdded", resumeTimeout);
  app.hooks.add("messageModerated", recordDeletion);
  app.hooks.add("messagesDeleted", reports.forgetReports);
  app.jobs.handle("moderation.sweep", (sweep) =>
    app.write((tx) => sweepMessages(tx, sweep)),
  );
}

export const community: Feature = { register };
