import { z } from "zod";
import { orElse } from "../errors";
import { noAnswer, noInput, route } from "../route";
import { tidyCode } from "../text";
import { instant } from "../values";

export const planCodeForm = z.object({
  code: z.string().max(200, orElse("code_unknown")).overwrite(tidyCode).min(1),
});

const termSchema = z.object({
  /** When the paid plan turns back into the free one. */
  endsAt: instant.nullable(),
  /** What this host gives a paid plan. */
  paidQuotaBytes: z.number(),
});

export const planRoutes = {
  getPlan: route({
    method: "GET",
    path: "/me/plan",
    summary: "How long the caller's plan lasts",
    input: noInput,
    answer: termSchema,
  }),
  redeemPlanCode: route({
    method: "POST",
    path: "/me/plan",
    summary: "Start or extend the paid plan with a code from the operator",
    input: planCodeForm,
    answer: termSchema,
  }),
  endPlan: route({
    method: "DELETE",
    path: "/me/plan",
    summary: "Go back to the free plan now. Nothing is deleted",
    input: noInput,
    answer: noAnswer,
  }),
};
